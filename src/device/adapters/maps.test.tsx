import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { createMapService } from './maps';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: require('react-native').View,
  Marker: jest.fn(() => null),
}));

test("a build with only the other platform's key has no map", () => {
  expect(createMapService([Platform.OS === 'ios' ? 'android' : 'ios']).MapView).toBeNull();
});

test('the map marks the given coordinate', () => {
  const MapView = createMapService([Platform.OS]).MapView!;
  render(<MapView latitude={34.69} longitude={135.5} />);
  expect((Marker as unknown as jest.Mock).mock.lastCall[0]).toEqual({
    coordinate: { latitude: 34.69, longitude: 135.5 },
  });
});
