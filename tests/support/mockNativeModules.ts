import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's test library swaps Reanimated for this mock, on which bottom sheets crash. The real
// module runs under jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    async setStringAsync(text: string) {
      clipboardText = text;
      return true;
    },
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = {
    apiBaseUrl: process.env.TEST_API_BASE_URL,
    consultantPhone: '+842835550100',
    consultantEmail: 'tuvan@example.com',
    mapPlatforms: [],
  };
  const expoConfig = { version: '1.0.0', scheme: 'guixa', extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// Jest has no layout, so a list is given a viewport of 400 × 900 and rows that are 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// Jest has no native views, and a sheet needs the native tag of its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Hermes does not implement these constructors.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
