import { useState } from 'react';

import { type Photo, useServices } from '@/device/services';
import { useGalleryPicker } from '@/features/photo/useGalleryPicker';

import { startScan } from './scanAttempts';

/** Starts a scan from the camera or the gallery. Spread `cameraProps` into `CameraCapture`. */
export function usePhotoScan(destinationCode: string, onStart: (scanId: string) => void) {
  const { photos } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const scanPhoto = (photo: Photo) => onStart(startScan(photos, destinationCode, photo));

  return {
    gallery: useGalleryPicker(scanPhoto),
    openCamera: () => setIsCameraOpen(true),
    cameraProps: {
      isOpen: isCameraOpen,
      onClose: () => setIsCameraOpen(false),
      onCapture: scanPhoto,
    },
  };
}
