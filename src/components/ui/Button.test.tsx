import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Lưu" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Lưu' }));
  expect(onPress).not.toHaveBeenCalled();
});
