import { useImperativeHandle } from 'react';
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
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return encodePhoto(`file://${filePath}`);
    },
  }));

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={device.hasTorch ? torchMode : undefined}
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
