import type { Translation } from '../Translation';
import type { addresses as source } from '../vi/addresses';

export const addresses: Translation<typeof source> = {
  form: {
    country: 'Country',
    countryRequired: 'Choose a destination.',
    city: 'City or postcode',
    originCity: 'Province or city',
    cityPlaceholder: 'Type for suggestions',
    keepTypedCity: 'Use “{{city}}”',
    line: 'Street address',
    linePlaceholder: 'For example, 120 Main St',
    originLinePlaceholder: 'For example, 25 Lê Lợi',
    line2: 'Apartment or building (optional)',
    originLine2: 'Ward or building (optional)',
    region: 'State or region',
    postcode: 'Postcode',
    optional: 'If any',
    example: 'e.g. {{example}}',
    invalidPostcode: 'Use the format {{example}}.',
    receiverName: 'Receiver’s name',
    receiverPhone: 'Receiver’s phone',
    senderName: 'Sender’s name',
    senderPhone: 'Sender’s phone',
    phonePlaceholder: 'Phone number ({{country}})',
    invalidPhone: 'This number is not valid for {{country}}. Check it and try again.',
  },
  map: { placeholder: 'The map appears once you choose a city' },
  paste: {
    action: 'Paste an address',
    parsing: 'Filling in…',
    instructions:
      'Paste the whole message with the name, phone and address. Gửi Xa fills in each field.',
    label: 'Message with the address',
    placeholder: 'Kevin Pham, 408 555 0134\n120 Main St, San Jose, CA 95112',
    submit: 'Fill in the address',
    done: 'Filled in from what you pasted. Check each field.',
    undo: 'Undo',
  },
};
