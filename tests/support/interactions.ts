/** What a user does on the rendered app. Each function waits for its element. */
import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp, { disabled = false } = {}) {
  return screen.findByRole('button', { name, disabled });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await findButton(name));
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Runs the accessibility action that stands for a row's swipe to delete. */
export async function swipeToDelete(name: string | RegExp): Promise<void> {
  fireEvent(await findButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'Xoá' } });
}

export async function expectText(text: string, { exact = true } = {}): Promise<void> {
  expect(await screen.findAllByText(text, { exact })).not.toHaveLength(0);
}
