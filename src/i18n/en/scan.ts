import type { Translation } from '../Translation';
import type { scan as source } from '../vi/scan';

export const scan: Translation<typeof source> = {
  status: { analysing: 'Identifying items…', failed: 'Scan incomplete' },
  verdictCount: {
    prohibited_one: '{{count}} prohibited',
    prohibited_other: '{{count}} prohibited',
    restricted_one: '{{count}} restricted',
    restricted_other: '{{count}} restricted',
    allowed_one: '{{count}} allowed',
    allowed_other: '{{count}} allowed',
  },
  photo: { label: 'Photo of the goods' },
  camera: {
    title: 'Camera',
    hint: 'Fit the items in the frame, labels facing up',
    shutter: 'Capture',
    gallery: 'Gallery',
    galleryFailed: 'That photo could not be opened. Choose another one.',
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    allow: 'Allow the camera',
    openSettings: 'Open Settings',
    permission: {
      title: 'Camera access is needed',
      message:
        'Gửi Xa uses the camera to recognise what you are sending. Turn on camera access in Settings, or choose a photo from your gallery.',
    },
    failed: {
      title: 'The camera is not working',
      message: 'Another app may be using it. Try again, or choose a photo from your gallery.',
    },
  },
  row: { untitled: 'Parcel photo' },
};
