import type { Order, OrderStatus } from '@/api/generated';
import { foldAccents } from '@/domain/text';

export interface OrderFilter {
  status?: OrderStatus;
  searchText?: string;
}

const PHONE_PATTERN = /^[\d\s+().-]+$/;

/** Filters cached orders until the server's search answers. Returns the newest first. */
export function filterOrders(orders: Order[], { status, searchText = '' }: OrderFilter): Order[] {
  const searchKey = foldAccents(searchText);
  // Phones are stored in E.164, which has no trunk zero.
  const phoneDigits = PHONE_PATTERN.test(searchKey)
    ? searchKey.replace(/\D/g, '').replace(/^0/, '')
    : '';
  const matchesSearch = ({ code, receiver }: Order) =>
    [code, receiver.contact_name].some((text) => foldAccents(text).includes(searchKey)) ||
    (phoneDigits !== '' && receiver.phone.includes(phoneDigits));

  return orders
    .filter((order) => (!status || order.status === status) && matchesSearch(order))
    .sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}
