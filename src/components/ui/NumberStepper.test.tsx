import { render, screen } from '@testing-library/react-native';

import '@/i18n';

import { NumberStepper } from './NumberStepper';

test('NumberStepper disables its increase button at max', () => {
  render(<NumberStepper label="Số kiện" value={50} min={1} max={50} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Tăng Số kiện' })).toBeDisabled();
});
