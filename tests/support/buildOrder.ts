import type { Order } from '@/api/generated';

import { RECEIVER_ADDRESS, SENDER_ADDRESS } from './api';

/** An order that no server knows, for pure functions and for filling the cache. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const createdAt = '2027-01-08T05:12:00Z';
  return {
    id: '5b0e2f0c-7f0a-4a55-9d55-0c1d6a3e8b42',
    code: 'UC-270108-0042',
    status: 'submitted',
    can_cancel: true,
    quote_id: '0d9c1c7e-3a56-4f0e-8a4b-7e2f5b6c9d10',
    mode: 'air',
    weight_kg: 2.5,
    packages: 1,
    chargeable_kg: 2.5,
    transit_min: 2,
    transit_max: 4,
    estimated_vnd: 850_000,
    sender: SENDER_ADDRESS,
    receiver: RECEIVER_ADDRESS,
    goods_description: 'Áo len',
    flagged_items: [],
    events: [{ status: 'submitted', at: createdAt }],
    created_at: createdAt,
    ...overrides,
  };
}
