import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapService, MapViewProps } from '../services';

const CITY_SPAN_DEGREES = 0.08;

function MapView({ latitude, longitude }: MapViewProps) {
  return (
    <NativeMapView
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      region={{
        latitude,
        longitude,
        latitudeDelta: CITY_SPAN_DEGREES,
        longitudeDelta: CITY_SPAN_DEGREES,
      }}
      pointerEvents="none"
      liteMode
      toolbarEnabled={false}
    >
      <Marker coordinate={{ latitude, longitude }} />
    </NativeMapView>
  );
}

/** Mounting a Google map without a key crashes the app, so such a build has no MapView. */
export function createMapService(mapPlatforms: string[]): MapService {
  return { MapView: mapPlatforms.includes(Platform.OS) ? MapView : null };
}
