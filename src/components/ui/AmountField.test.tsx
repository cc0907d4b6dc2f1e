import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { AmountField } from './AmountField';

function PriceForm({ price }: { price: string }) {
  const { control } = useForm({ defaultValues: { price } });
  return <AmountField control={control} name="price" label="Giá" />;
}

test('an amount is grouped while the field is not focused', () => {
  render(<PriceForm price="1250000" />);
  expect(screen.getByLabelText('Giá')).toHaveDisplayValue('1.250.000');
});

test('an amount is edited as plain digits', () => {
  render(<PriceForm price="1250000" />);
  fireEvent(screen.getByLabelText('Giá'), 'focus');
  expect(screen.getByLabelText('Giá')).toHaveDisplayValue('1250000');
});

test('text that is no amount stays as it was typed', () => {
  render(<PriceForm price="12.50" />);
  expect(screen.getByLabelText('Giá')).toHaveDisplayValue('12.50');
});
