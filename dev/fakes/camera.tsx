import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPermission, CameraService, Photo, ViewfinderProps } from '@/device/services';

/** A camera that shows and captures `samplePhoto`. A permission request is granted. */
export function createFakeCamera(samplePhoto: Photo) {
  let permission: CameraPermission = 'undetermined';

  function Viewfinder({ ref, isActive, onRunningChange }: ViewfinderProps) {
    useEffect(() => onRunningChange(isActive), [isActive, onRunningChange]);
    useImperativeHandle(ref, () => ({ capturePhoto: async () => samplePhoto }));
    return <Image source={{ uri: samplePhoto.uri }} style={StyleSheet.absoluteFill} />;
  }

  const camera: CameraService = {
    getPermission: () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    Viewfinder,
  };

  return {
    ...camera,
    /** Applies when a camera screen opens or the app returns to the foreground. */
    setPermission(nextPermission: CameraPermission) {
      permission = nextPermission;
    },
  };
}
