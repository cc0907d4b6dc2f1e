import type { Dimensions } from '@/api/generated';

import { formatNumber } from './formatNumber';
import type { Language } from './language';

/** `50 × 40 × 40 cm` */
export function formatDimensions(
  { length, width, height }: Dimensions,
  language: Language,
): string {
  return `${[length, width, height].map((side) => formatNumber(side, language)).join(' × ')} cm`;
}
