import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { AccessibilityInfo } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { photos } from '@/device/adapters/photos';
import { system } from '@/device/adapters/system';
import type { HtmlDocument, Services } from '@/device/services';

import { createFakeServices } from './fakes/services';
import { simulateFontScale } from './fontScale';

const fakeServices = createFakeServices({
  samplePhoto: {
    uri: Asset.fromModule(require('./assets/sample-parcel.jpg')).uri,
    width: 900,
    height: 1200,
  },
  readImage: async (uri) => (await fetch(uri)).blob(),
});
globalThis.fakeServices = fakeServices;

simulateFontScale();

// A phone grows a multiline field with its text, which a browser does only on request.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

// react-native-web lacks this variant.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

async function openInNewTab({ html }: HtmlDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

const services: Services = {
  ...fakeServices,
  // The real picker works in a browser, as its file chooser.
  photos: { ...fakeServices.photos, pickFromGallery: photos.pickFromGallery },
  // A browser opens web pages, but may have no dialer or mail app.
  system: {
    ...fakeServices.system,
    openUrl: (url) => (url.startsWith('http') ? system : fakeServices.system).openUrl(url),
  },
  documents: { print: openInNewTab, sharePdf: openInNewTab },
};

registerRootComponent(() => <AppRoot services={services} />);
