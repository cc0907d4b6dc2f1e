import { readFile } from 'node:fs/promises';

import { createFakeServices, type FakeServices } from '../../dev/fakes/services';

export function createTestServices(): FakeServices {
  return createFakeServices({
    samplePhoto: {
      uri: require.resolve('../../dev/assets/sample-parcel.jpg'),
      width: 900,
      height: 1200,
    },
    readImage: async (uri) => new Blob([await readFile(uri)], { type: 'image/jpeg' }),
  });
}
