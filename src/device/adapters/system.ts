import { Directory, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { SystemService } from '../services';

/** Where expo-print, expo-image-picker and expo-image-manipulator write their results. */
const TEMPORARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'ImageManipulator'];

export const system: SystemService = {
  // canOpenURL needs the scheme declared in the native manifests, so openURL decides. iOS also
  // rejects when the user cancels its confirmation of a call, which is no failure.
  openUrl: (url) =>
    Linking.openURL(url).catch(() => url.startsWith('tel:') && Linking.canOpenURL(url)),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
