import AsyncStorage from '@react-native-async-storage/async-storage';

import type { HtmlDocument, Photo, Services } from '@/device/services';

import { createFakeCamera } from './camera';
import { FakePushService } from './FakePushService';

const TOKEN_STORAGE_KEY = 'fake-session-token';

interface FakeServicesOptions {
  samplePhoto: Photo;
  readImage(uri: string): Promise<Blob>;
}

/** Fakes for the preview and for jest. Each records its calls in arrays that tests read. */
export function createFakeServices({ samplePhoto, readImage }: FakeServicesOptions) {
  const photos = {
    /** What the user picks in the gallery; empty means Cancel. */
    gallerySelection: [samplePhoto],
    pickFromGallery: async (maxCount: number): Promise<Photo[]> =>
      photos.gallerySelection.slice(0, maxCount),
    async appendToForm(form: FormData, fieldName: string, photo: Photo) {
      form.append(fieldName, await readImage(photo.uri), 'photo.jpg');
    },
  };

  const system = {
    canOpenUrls: true,
    openedUrls: [] as string[],
    sharedTexts: [] as string[],
    openSettingsCount: 0,
    async openUrl(url: string): Promise<boolean> {
      if (system.canOpenUrls) system.openedUrls.push(url);
      return system.canOpenUrls;
    },
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async shareText(text: string) {
      system.sharedTexts.push(text);
    },
    async deleteTemporaryFiles() {},
  };

  const documents = {
    printedDocuments: [] as HtmlDocument[],
    sharedDocuments: [] as HtmlDocument[],
    async print(document: HtmlDocument) {
      documents.printedDocuments.push(document);
    },
    async sharePdf(document: HtmlDocument) {
      documents.sharedDocuments.push(document);
    },
  };

  return {
    camera: createFakeCamera(samplePhoto),
    photos,
    maps: { MapView: null } as Services['maps'],
    push: new FakePushService(),
    tokenStore: {
      getToken: () => AsyncStorage.getItem(TOKEN_STORAGE_KEY),
      setToken: (token: string) => AsyncStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),
    },
    system,
    documents,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

declare global {
  /** The preview's fakes, for Playwright and the browser console. */
  var fakeServices: FakeServices;
}
