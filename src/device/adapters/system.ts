import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { SystemService } from '../services';

export const system: SystemService = {
  // canOpenURL needs every scheme declared in the native manifests; openURL rejects instead.
  openUrl: (url) => Linking.openURL(url).catch(() => false),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
