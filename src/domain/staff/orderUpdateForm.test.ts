import { buildOrder } from '../../../tests/support/buildOrder';
import {
  orderUpdateFormSchema,
  type OrderUpdateValues,
  toOrderUpdate,
  toOrderUpdateValues,
} from './orderUpdateForm';

const order = buildOrder({ confirmed_vnd: 900_000, carrier: 'DHL', tracking_number: 'JD01' });

function buildUpdate(edits: Partial<OrderUpdateValues>) {
  const values = orderUpdateFormSchema.parse({ ...toOrderUpdateValues(order), ...edits });
  return toOrderUpdate(values, order);
}

describe('toOrderUpdate', () => {
  it.each([
    ['1.250.000', 1_250_000],
    ['1,250,000', 1_250_000],
    ['850.000', 850_000],
  ])('reads the price %s as %d', (text, expected) => {
    expect(buildUpdate({ confirmed_vnd: text })).toEqual({ confirmed_vnd: expected });
  });

  it('omits every unedited field', () => {
    expect(buildUpdate({})).toEqual({});
  });

  it('omits a blank price', () => {
    expect(buildUpdate({ confirmed_vnd: ' ' })).toEqual({});
  });

  it('sends an emptied carrier, which clears it', () => {
    expect(buildUpdate({ carrier: '' })).toEqual({ carrier: '' });
  });
});
