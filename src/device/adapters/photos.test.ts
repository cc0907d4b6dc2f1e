import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockGallery(assetCount: number, size = { width: 800, height: 600 }) {
  const assets = Array.from({ length: assetCount }, () => ({ uri: 'file:///box.heic', ...size }));
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg', ...size }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return { context, saveAsync };
}

test('a small HEIC is re-encoded as a JPEG of the same size', async () => {
  const { context, saveAsync } = mockGallery(1);
  const actual = await photos.pickFromGallery(1);
  expect(actual).toEqual([{ uri: 'file:///encoded.jpg', width: 800, height: 600 }]);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
])('a photo of %j is resized to %j', async (size, expectedSize) => {
  const { context } = mockGallery(1, size);
  await photos.pickFromGallery(1);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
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
