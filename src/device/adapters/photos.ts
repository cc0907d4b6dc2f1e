import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photo, PhotoService } from '../services';
import { encodePhoto } from './encodePhoto';

export const photos: PhotoService = {
  async pickFromGallery(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Older Android pickers ignore selectionLimit. Encoding in sequence bounds memory use.
    const encodedPhotos: Photo[] = [];
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      encodedPhotos.push(await encodePhoto(asset.uri));
    }
    return encodedPhotos;
  },

  async appendToForm(form, fieldName, { uri }) {
    // React Native's FormData streams a file from this descriptor; the DOM types know only Blob.
    form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },
};
