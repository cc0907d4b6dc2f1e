import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from './Text';

test.each([
  [1, { fontSize: 20, lineHeight: 28 }],
  [1.25, { fontSize: 25, lineHeight: 35 }],
  [3, { fontSize: 30, lineHeight: 42 }],
])('at a font scale of %d, a heading capped at 1.5 has %j', (fontScale, expectedStyle) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(
    <Text variant="heading" maxFontScale={1.5}>
      Đà Nẵng
    </Text>,
  );
  expect(screen.getByText('Đà Nẵng')).toHaveStyle(expectedStyle);
});
