import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  type InterruptionReason,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraPermission, CameraService, ViewfinderProps } from '../services';
import { encodePhoto } from './encodePhoto';

function getPermission(): CameraPermission {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' ? 'undetermined' : 'denied';
}

function Viewfinder({ ref, isActive, isTorchOn, onRunningChange, onError }: ViewfinderProps) {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      const fullSizeFile = new File(`file://${filePath}`);
      return encodePhoto(fullSizeFile.uri).finally(() => fullSizeFile.delete());
    },
  }));

  // CameraX rejects a torch mode until the session runs, and one that a later mode supersedes.
  // The `torchMode` prop would report that rejection as a failure of the camera.
  useEffect(() => {
    if (!hasTorch || !isRunning) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [hasTorch, isRunning, isTorchOn]);

  function updateRunningState(nextIsRunning: boolean) {
    setIsRunning(nextIsRunning);
    onRunningChange(nextIsRunning);
  }

  function reportInterruption(reason: InterruptionReason) {
    if (reason === 'video-device-not-available-in-background') return;
    onError(new Error(`Camera session interrupted: reason=${reason}`));
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      // With a position, a phone without that camera reports through `onError`.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      onStarted={() => updateRunningState(true)}
      onStopped={() => updateRunningState(false)}
      onInterruptionStarted={reportInterruption}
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
