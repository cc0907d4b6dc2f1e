import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Photo, PhotoService } from '../services';
import { encodePhoto } from './encodePhoto';

/**
 * iOS returns the selection while the picker is still closing, and has no event for the end of that.
 * A modal that closes meanwhile dismisses the picker instead of itself, and stays frozen on screen.
 */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

export const photos: PhotoService = {
  async pickFromGallery(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const pickerDismissal = new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    // Older Android pickers ignore selectionLimit. Encoding in sequence bounds memory use.
    const encodedPhotos: Photo[] = [];
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      encodedPhotos.push(await encodePhoto(asset.uri));
    }
    await pickerDismissal;
    return encodedPhotos;
  },

  async appendToForm(form, fieldName, { uri }) {
    // React Native's FormData streams a file from this descriptor; the DOM types know only Blob.
    form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },
};
