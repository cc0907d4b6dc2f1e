import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, CameraService, ViewfinderProps } from '../services';
import { encodePhoto } from './encodePhoto';

function getPermission(): CameraPermission {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' ? 'undetermined' : 'denied';
}

function Viewfinder({ ref, isActive, isTorchOn, onError }: ViewfinderProps) {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return encodePhoto(`file://${filePath}`);
    },
  }));

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // With a position, a phone without that camera reports through `onError`.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // CameraX rejects any torch mode, even `off`, until the session runs.
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const camera: CameraService = {
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
  Viewfinder,
};
