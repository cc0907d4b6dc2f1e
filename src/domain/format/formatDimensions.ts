import type { Dimensions, Language } from '@/api/generated';

import { formatNumber } from './formatNumber';

/** `50 × 40 × 40 cm` */
export function formatDimensions(
  { length, width, height }: Dimensions,
  language: Language,
): string {
  return `${[length, width, height].map((side) => formatNumber(side, language)).join(' × ')} cm`;
}
