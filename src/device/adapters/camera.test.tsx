import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { ViewfinderHandle } from '../services';
import { camera } from './camera';

const mockCapturePhotoToFile = jest.fn();
const mockSetTorchMode = jest.fn();
const mockDeleteFile = jest.fn();
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(({ ref }) => {
    ref.current = { controller: { setTorchMode: mockSetTorchMode } };
    return null;
  }),
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, delete: () => mockDeleteFile(uri) })),
}));
jest.mock('./encodePhoto', () => ({ encodePhoto: async (uri: string) => ({ uri }) }));

const getCameraProps = () => jest.mocked(Camera).mock.lastCall?.[0];

const callbacks = { onRunningChange: jest.fn(), onError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mockSetTorchMode.mockResolvedValue(undefined);
});

function renderViewfinder(device?: { hasTorch: boolean }) {
  (useCameraDevice as jest.Mock).mockReturnValue(device);
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} isActive isTorchOn {...callbacks} />);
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

test('the full-size file of a capture is deleted', async () => {
  mockCapturePhotoToFile.mockResolvedValue({ filePath: '/cache/a.jpg' });
  await renderViewfinder({ hasTorch: true })?.capturePhoto();
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/a.jpg');
});

test('the start and the stop of the session are reported', () => {
  renderViewfinder({ hasTorch: true });
  act(() => getCameraProps()?.onStarted?.());
  act(() => getCameraProps()?.onStopped?.());
  expect(callbacks.onRunningChange.mock.calls).toEqual([[true], [false]]);
});

test('no torch mode is set before the session runs', () => {
  renderViewfinder({ hasTorch: true });
  expect(mockSetTorchMode).not.toHaveBeenCalled();
});

test.each([
  [true, [['on']]],
  [false, []],
])('with hasTorch %s a running session sets the torch modes %j', (hasTorch, expected) => {
  renderViewfinder({ hasTorch });
  act(() => getCameraProps()?.onStarted?.());
  expect(mockSetTorchMode.mock.calls).toEqual(expected);
});

test('a superseded torch mode is no failure of the camera', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('There is a new enableTorch being set'));
  renderViewfinder({ hasTorch: true });
  await act(async () => getCameraProps()?.onStarted?.());
  expect(callbacks.onError).not.toHaveBeenCalled();
});

test.each([
  ['video-device-in-use-by-another-client', 1],
  ['unknown', 1],
  ['video-device-not-available-in-background', 0],
] as const)('the interruption %s reports %d errors', (reason, expectedCount) => {
  renderViewfinder({ hasTorch: true });
  getCameraProps()?.onInterruptionStarted?.(reason);
  expect(callbacks.onError).toHaveBeenCalledTimes(expectedCount);
});

test('a phone without a back camera still starts the session, which reports the error', () => {
  renderViewfinder();
  expect(getCameraProps()).toMatchObject({ device: 'back', onError: callbacks.onError });
});
