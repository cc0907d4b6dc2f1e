import type { QuoteOption } from '@/api/generated';
import { formatRange } from '@/domain/format/formatNumber';
import { i18n } from '@/i18n';

/** `2–4 days`, in the current language. */
export function formatTransitDays({
  transit_min,
  transit_max,
}: Pick<QuoteOption, 'transit_min' | 'transit_max'>): string {
  return i18n.t('common:transitDays', { range: formatRange(transit_min, transit_max) });
}
