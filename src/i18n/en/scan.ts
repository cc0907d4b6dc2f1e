import type { Translation } from '../Translation';
import type { scan as source } from '../vi/scan';

export const scan: Translation<typeof source> = {
  title: 'Scan cargo',
  destination: {
    label: 'Destination',
    required: 'Choose the destination first: each country has its own rules.',
  },
  mode: { label: 'How to check', photo: 'By photo', names: 'By name' },
  intro: {
    title: 'One photo checks the box',
    message: 'AI names each item and checks it against the customs rules.',
    tips: {
      spread: 'Spread out',
      labels: 'Labels up',
      light: 'Good light',
    },
  },
  actions: {
    takePhoto: 'Take photo',
    retake: 'New photo',
    askAi: 'Ask AI',
    getQuote: 'Get a quote',
  },
  result: {
    title: 'Result',
    partial: 'Only part of the box',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
  },
  summary: {
    prohibited: 'Something has to come out',
    restricted: 'Some items need a closer look',
    allowed: 'These items can all be sent',
  },
  referenceOnly:
    'Reference only. Anything not listed here has not been checked, and customs at the destination has the final say.',
  names: {
    label: 'What are you sending?',
    placeholder: 'e.g. 2 jars of shrimp paste, power bank, sweater',
    examples: {
      shrimpPaste: 'shrimp paste',
      powerBank: 'power bank',
      coffee: 'coffee',
      porkFloss: 'pork floss',
      sweater: 'sweater',
    },
    nextItemHint: 'Add a comma to start the next item.',
    addExample: 'Add {{name}}',
    empty: {
      title: 'Answers as you type',
      message: 'Separate the items with commas, in English or Vietnamese.',
    },
    noItems: { title: 'No item names yet', message: 'Name each item, as in “coffee, sweater”.' },
    failed: 'Could not check the items',
    clear: 'Check another box',
    question: 'I want to send this to {{country}}: {{goods}}. What should I know?',
  },
  history: {
    title: 'Past scans',
    recent: 'Recent scans',
    seeAll: 'See all',
    unsent: 'Your last photo was not uploaded. Tap Review to try again.',
    openUnsent: 'Review',
    empty: {
      title: 'No scans yet',
      message: 'Take a photo of your box, and the result is kept here.',
    },
  },
  status: {
    uploading: 'Uploading the photo…',
    analysing: 'Identifying items…',
    failed: 'Scan incomplete',
  },
  verdictCount: {
    prohibited_one: '{{count}} prohibited',
    prohibited_other: '{{count}} prohibited',
    restricted_one: '{{count}} restricted',
    restricted_other: '{{count}} restricted',
    allowed_one: '{{count}} allowed',
    allowed_other: '{{count}} allowed',
  },
  photo: { open: 'View the photo', label: 'Photo of the goods' },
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
        'Gửi Xa uses the camera to recognise what you are sending. Allow camera access, or choose a photo from your gallery.',
    },
    failed: {
      title: 'The camera is not working',
      message: 'Another app may be using it. Try again, or choose a photo from your gallery.',
    },
  },
  row: { untitled: 'Parcel photo' },
};
