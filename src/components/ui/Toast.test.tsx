import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showToast, ToastHost } from './Toast';

function renderHost() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
}

test("a notification does not replace the result of the user's action", () => {
  renderHost();

  act(() => showToast({ message: 'Đã lưu' }));
  act(() => showToast({ message: 'Đơn mới', tone: 'notification' }));

  expect(screen.getByText('Đã lưu')).toBeOnTheScreen();
  expect(screen.getByText('Đơn mới')).toBeOnTheScreen();
});

test('a result replaces the previous result', () => {
  renderHost();

  act(() => showToast({ message: 'Đã lưu' }));
  act(() => showToast({ message: 'Đã xoá' }));

  expect(screen.queryByText('Đã lưu')).not.toBeOnTheScreen();
});

test('a toast does not outlive its host', () => {
  renderHost();
  act(() => showToast({ message: 'Đã lưu' }));

  screen.unmount();
  renderHost();

  expect(screen.queryByText('Đã lưu')).not.toBeOnTheScreen();
});
