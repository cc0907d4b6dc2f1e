import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photos } from './photos';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(async () => ({ release: jest.fn() })) },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

afterEach(() => jest.useRealTimers());

function mockGallery(assetCount: number) {
  const size = { width: 800, height: 600 };
  const assets = Array.from({ length: assetCount }, () => ({ uri: 'file:///box.heic', ...size }));
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg', ...size }));
  const context = {
    release: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return { context, saveAsync };
}

test('a small HEIC is re-encoded as a JPEG of the same size', async () => {
  const { saveAsync } = mockGallery(1);
  const actual = await photos.pickFromGallery(1);
  expect(actual).toEqual([{ uri: 'file:///encoded.jpg', width: 800, height: 600 }]);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a photo is decoded at no more than 2,048 px a side', async () => {
  mockGallery(1);
  await photos.pickFromGallery(1);
  const expectedOptions = { maxWidth: 2048, maxHeight: 2048 };
  expect(Image.loadAsync).toHaveBeenLastCalledWith('file:///box.heic', expectedOptions);
});

test('an animated image is encoded from its file', async () => {
  mockGallery(1);
  (Image.loadAsync as jest.Mock).mockResolvedValueOnce({ isAnimated: true, release: jest.fn() });
  await photos.pickFromGallery(1);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///box.heic');
});

test('on iOS the photos arrive only after the picker has closed', async () => {
  jest.useFakeTimers();
  mockGallery(1);
  const onPicked = jest.fn();
  void photos.pickFromGallery(1).then(onPicked);

  await jest.advanceTimersByTimeAsync(400);
  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(200);
  expect(onPicked).toHaveBeenCalledTimes(1);
});

test('photos beyond maxCount are left out', async () => {
  mockGallery(5);
  expect(await photos.pickFromGallery(3)).toHaveLength(3);
});

test('a cancelled picker gives no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickFromGallery(3)).toEqual([]);
});

test('a failed encoding rejects and releases the native context', async () => {
  const { context, saveAsync } = mockGallery(1);
  saveAsync.mockRejectedValue(new Error('disk full'));
  await expect(photos.pickFromGallery(1)).rejects.toThrow('disk full');
  expect(context.release).toHaveBeenCalled();
});

test('the multipart part has the type that Android requires', async () => {
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const form = new NativeFormData();
  await photos.appendToForm(form, 'image', { uri: 'file:///a.jpg', width: 1, height: 1 });
  expect(form.getParts()).toMatchObject([
    { fieldName: 'image', uri: 'file:///a.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
