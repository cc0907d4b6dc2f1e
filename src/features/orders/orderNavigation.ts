import { router } from 'expo-router';

import type { Order } from '@/api/generated';

export function openOrder({ id }: Pick<Order, 'id'>): void {
  router.navigate(`/orders/${id}`);
}

export function openStaffOrder({ id }: Pick<Order, 'id'>): void {
  router.navigate(`/staff/orders/${id}`);
}
