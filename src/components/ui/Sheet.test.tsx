import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '@/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetUnderlay } from './SheetUnderlay';
import { Text } from './Text';

const onClose = jest.fn();

function Layout() {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <Stack />
        </SheetUnderlay>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  onClose.mockImplementation(() => setIsOpen(false));
  return (
    <>
      <Button label="open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={onClose} title="title">
        <Text>content</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  onClose.mockClear();
  renderRouter({ _layout: Layout, index: ScreenWithSheet, contact: () => null });
  jest.useRealTimers();
  fireEvent.press(screen.getByRole('button', { name: 'open' }));
  await screen.findByText('content');
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'open' })).toBeNull();
});

test('closing a sheet returns the screen to screen readers', async () => {
  await openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Đóng' }));
  expect(await screen.findByRole('button', { name: 'open' })).toBeOnTheScreen();
});

test('a sheet closes when another screen opens', async () => {
  await openSheet();
  act(() => router.navigate('/contact'));
  expect(onClose).toHaveBeenCalled();
});
