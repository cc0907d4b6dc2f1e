import { render } from '@testing-library/react-native';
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

function renderViewfinder(device?: { hasTorch: boolean }) {
  jest.mocked(Camera).mockClear();
  (useCameraDevice as jest.Mock).mockReturnValue(device);
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} isActive isTorchOn onError={jest.fn()} />);
  return { handle: ref.current, cameraProps: jest.mocked(Camera).mock.lastCall?.[0] };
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
  const { handle } = renderViewfinder({ hasTorch: true });
  expect(await handle?.capturePhoto()).toEqual({ uri: 'file:///cache/a.jpg' });
});

test('a failed capture rejects', async () => {
  mockCapturePhotoToFile.mockRejectedValue(new Error('session is not running'));
  const { handle } = renderViewfinder({ hasTorch: true });
  await expect(handle?.capturePhoto()).rejects.toThrow('session is not running');
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s the torch mode is %s', (hasTorch, expected) => {
  expect(renderViewfinder({ hasTorch }).cameraProps?.torchMode).toBe(expected);
});

test('a phone without a back camera mounts no camera view', () => {
  renderViewfinder();
  expect(Camera).not.toHaveBeenCalled();
});
