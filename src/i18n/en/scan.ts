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
  row: { untitled: 'Parcel photo' },
};
