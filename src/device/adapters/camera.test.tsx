import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { ViewfinderHandle } from '../services';
import { camera } from './camera';

const mockCapturePhotoToFile = jest.fn();
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('./encodePhoto', () => ({ encodePhoto: async (uri: string) => ({ uri }) }));

const getCameraProps = () => jest.mocked(Camera).mock.lastCall?.[0];

function renderViewfinder(device?: { hasTorch: boolean }) {
  jest.mocked(Camera).mockClear();
  (useCameraDevice as jest.Mock).mockReturnValue(device);
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} isActive isTorchOn onError={jest.fn()} />);
  return ref.current;
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the status %s reads as %s', async (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });
  expect(await camera.requestPermission()).toBe(expected);
});

test('a captured file is encoded from its file URI', async () => {
  mockCapturePhotoToFile.mockResolvedValue({ filePath: '/cache/a.jpg' });
  const handle = renderViewfinder({ hasTorch: true });
  expect(await handle?.capturePhoto()).toEqual({ uri: 'file:///cache/a.jpg' });
});

test('a failed capture rejects', async () => {
  mockCapturePhotoToFile.mockRejectedValue(new Error('session is not running'));
  const handle = renderViewfinder({ hasTorch: true });
  await expect(handle?.capturePhoto()).rejects.toThrow('session is not running');
});

test('no torch mode is set before the session runs', () => {
  renderViewfinder({ hasTorch: true });
  expect(getCameraProps()?.torchMode).toBeUndefined();
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s the torch mode of a running session is %s', (hasTorch, expected) => {
  renderViewfinder({ hasTorch });
  act(() => getCameraProps()?.onStarted?.());
  expect(getCameraProps()?.torchMode).toBe(expected);
});

test('a phone without a back camera still starts the session, which reports the error', () => {
  renderViewfinder();
  expect(getCameraProps()).toMatchObject({ device: 'back', onError: expect.any(Function) });
});
