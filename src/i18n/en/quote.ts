import type { Translation } from '../Translation';
import type { quote as source } from '../vi/quote';

export const quote: Translation<typeof source> = {
  title: 'Get a quote',
  calculate: 'Calculate',
  form: {
    destination: 'Destination',
    weight: 'Total weight',
    packages: 'Packages',
    dimensions: 'Size of each package, cm (optional)',
    incompleteDimensions: 'Enter all three sides, or leave them all empty.',
    length: 'Length',
    width: 'Width',
    height: 'Height',
  },
  prompt: {
    title: 'Compare three services',
    message: 'Enter the weight and tap Calculate to see prices and transit times.',
  },
  options: 'Choose a service',
  notAvailable: 'Not available',
  disclaimer: 'A consultant confirms the price after weighing.',
  tag: {
    fastest: 'Fastest',
    cheapest: 'Cheapest',
    balanced: 'Balanced',
    heavy_goods: 'For heavy goods',
  },
  weightBasis: {
    actual: 'Prices use the actual weight of {{weight}}.',
    volumetric:
      'The box is bulky, so {{mode}} is charged at a volumetric {{weight}}. A smaller box costs less.',
    minimum: 'The minimum charge for {{mode}} is {{weight}}.',
  },
  unserved: {
    title: 'No rates to {{country}} yet',
    message: 'Choose another destination, or ask a consultant to price this route.',
    action: 'Contact consultant',
  },
};
