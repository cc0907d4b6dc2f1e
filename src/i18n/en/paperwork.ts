import type { Translation } from '../Translation';
import type { paperwork as source } from '../vi/paperwork';

export const paperwork: Translation<typeof source> = {
  invoice: {
    title: 'Commercial invoice',
    hint: 'A4, in English, for customs',
    undeclaredHint: 'No declaration: fill in quantities and values by hand',
    print: 'Print the invoice',
    share: 'Share PDF of the invoice',
  },
  labels: {
    title: 'Package labels',
    hint_one: '{{count}} label, 10 × 15 cm, with a QR code',
    hint_other: '{{count}} labels, 10 × 15 cm, with a QR code',
    print: 'Print the labels',
    share: 'Share PDF of the labels',
  },
  print: 'Print',
  share: 'Share PDF',
  failed: 'The document could not be made. Check your free storage and try again.',
};
