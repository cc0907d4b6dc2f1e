import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CountryField } from './CountryField';

// The list renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function openPicker(onChange = jest.fn()) {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <BottomSheetModalProvider>
          <CountryField
            label="Gửi đến"
            destinations={[{ country_code: 'JP', is_served: true }]}
            value={undefined}
            onChange={onChange}
          />
        </BottomSheetModalProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Gửi đến: Chọn quốc gia' }));
  await screen.findByLabelText('Tìm quốc gia');
}

test('CountryField lists served countries first', async () => {
  await openPicker();
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Nhật Bản');
});

test('CountryField selects a country found without diacritics', async () => {
  const onChange = jest.fn();
  await openPicker(onChange);
  fireEvent.changeText(screen.getByLabelText('Tìm quốc gia'), 'an do');
  fireEvent.press(screen.getByRole('radio', { name: 'Ấn Độ' }));
  expect(onChange).toHaveBeenCalledWith('IN');
});

test('CountryField closes its sheet after a selection', async () => {
  await openPicker();
  fireEvent.press(screen.getByRole('radio', { name: 'Nhật Bản' }));
  await waitFor(() => expect(screen.queryByLabelText('Tìm quốc gia')).not.toBeOnTheScreen());
});
