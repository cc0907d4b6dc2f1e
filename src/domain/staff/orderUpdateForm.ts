import { z } from 'zod';

import type { Order, OrderUpdate } from '@/api/generated';
import { createNumberSchema, parseVnd } from '@/domain/parseNumber';
import { cleanText } from '@/domain/text';

export const orderUpdateFormSchema = z.object({
  confirmed_vnd: z
    .string()
    .transform((text) => cleanText(text) || undefined)
    .pipe(createNumberSchema(parseVnd).optional()),
  note: z.string().trim(),
  carrier: z.string().transform(cleanText),
  tracking_number: z.string().transform(cleanText),
});

export const cancellationFormSchema = z.object({ note: z.string().trim().min(1) });

export type OrderUpdateValues = z.input<typeof orderUpdateFormSchema>;
type ParsedOrderUpdate = z.output<typeof orderUpdateFormSchema>;

export function toOrderUpdateValues(order: Order): OrderUpdateValues {
  return {
    confirmed_vnd: order.confirmed_vnd ? String(order.confirmed_vnd) : '',
    note: '',
    carrier: order.carrier ?? '',
    tracking_number: order.tracking_number ?? '',
  };
}

/** Omits what `order` already has, so that a save does not undo another consultant's change. */
export function toOrderUpdate(values: ParsedOrderUpdate, order: Order): OrderUpdate {
  const omitUnchanged = <Value>(value: Value, current: Value) =>
    value === current ? undefined : value;
  return {
    confirmed_vnd: omitUnchanged(values.confirmed_vnd, order.confirmed_vnd),
    note: omitUnchanged(values.note, ''),
    carrier: omitUnchanged(values.carrier, order.carrier ?? ''),
    tracking_number: omitUnchanged(values.tracking_number, order.tracking_number ?? ''),
  };
}
