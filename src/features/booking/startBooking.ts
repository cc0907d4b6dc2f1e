import { router } from 'expo-router';

import { listOrders, type Mode, type Order, type Quote, type SavedAddress } from '@/api/generated';
import { zAddress } from '@/api/generated/zod.gen';
import type { BookingDraft } from '@/domain/booking/bookingDraft';
import { toGoodsValues } from '@/domain/booking/goodsForm';
import { toParcelValues } from '@/domain/booking/parcelForm';
import { getLanguage } from '@/i18n';

import { createDraft, createEmptyAddress, setDraft, useDraftStore } from './draftStore';

/** Opens Booking on a new draft. The screen asks before it replaces a draft with progress. */
function startDraft(prefill: Partial<BookingDraft>): void {
  const newDraft = createDraft(prefill);
  if (useDraftStore.getState().draft?.hasProgress) {
    useDraftStore.setState({ replacement: newDraft });
  } else {
    setDraft(newDraft);
  }
  router.navigate('/booking');
}

/** The scan is not copied, because it shows the contents of the earlier parcel. */
function copyOrder(order: Order): Partial<BookingDraft> {
  return {
    returnsToReview: true,
    receiver: order.receiver,
    sender: order.sender,
    saveAddress: order.receiver_address_id !== undefined,
    parcel: toParcelValues(order, getLanguage()),
    mode: order.mode,
    goods: toGoodsValues(order),
  };
}

/** Resumes the unfinished booking, or starts an empty one. */
export function openBooking(): void {
  const { draft } = useDraftStore.getState();
  setDraft(draft?.hasProgress ? draft : createDraft());
  router.navigate('/booking');
}

export function bookQuote(
  quote: Quote,
  mode?: Mode,
  goods: { scanId?: string; goodsDescription?: string } = {},
): void {
  startDraft({
    receiver: createEmptyAddress(quote.destination_code),
    parcel: toParcelValues(quote, getLanguage()),
    quote,
    mode,
    scanId: goods.scanId,
    goods: toGoodsValues({ goods_description: goods.goodsDescription ?? '' }),
  });
}

export function rebookOrder(order: Order): void {
  startDraft({ ...copyOrder(order), step: 'quote' });
}

/** Copies the last order to `address`. If there is none, or it cannot be read, only the receiver. */
export async function rebookAddress(address: SavedAddress): Promise<void> {
  const lastOrder = await listOrders({ query: { receiver_address_id: address.id, limit: 1 } }).then(
    ({ data }) => data.items[0],
    () => undefined,
  );
  startDraft({
    ...(lastOrder && copyOrder(lastOrder)),
    receiver: zAddress.parse(address),
    step: 'quote',
  });
}
