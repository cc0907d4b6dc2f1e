import { render } from '@testing-library/react-native';
import { useImperativeHandle as mockUseImperativeHandle } from 'react';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeRow } from './SwipeRow';

const mockRows: { startSwipe: () => void; close: jest.Mock }[] = [];

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default({ ref, onSwipeableOpenStartDrag }: SwipeableProps) {
    const close = jest.fn();
    mockUseImperativeHandle(ref, () => ({
      close,
      openLeft: jest.fn(),
      openRight: jest.fn(),
      reset: jest.fn(),
    }));
    mockRows.push({ startSwipe: onSwipeableOpenStartDrag as () => void, close });
    return null;
  },
}));

test('swiping a row closes the row that was open', () => {
  render(
    <>
      {['first', 'second'].map((key) => (
        <SwipeRow key={key} actions={[]} onPress={jest.fn()}>
          {null}
        </SwipeRow>
      ))}
    </>,
  );
  mockRows.forEach((row) => row.startSwipe());
  expect(mockRows.map((row) => row.close.mock.calls.length)).toEqual([1, 0]);
});
