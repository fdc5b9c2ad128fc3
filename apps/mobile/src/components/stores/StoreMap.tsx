import type { Store } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { appConfig } from '@/constants/config';
import { palette } from '@/constants/theme';

export interface StoreMapProps {
  stores: Store[];
  /** The city to fit on screen; without one, all stores fit. */
  city?: string;
  onOpen(store: Store): void;
}

/** Android's map needs the shop's own key. */
export const CAN_SHOW_MAP = Platform.OS !== 'android' || appConfig.hasMapsKey;

function span(degrees: number[]): [middle: number, size: number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max(0.05, (most - least) * 1.5)];
}

export function StoreMap({ stores, city, onOpen }: StoreMapProps): ReactNode {
  const fitted = stores.filter((store) => !city || store.city === city);
  const [latitude, latitudeDelta] = span(fitted.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = span(fitted.map(({ lng }) => lng));
  return (
    <MapView
      key={city}
      style={{ flex: 1 }}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      toolbarEnabled={false}
    >
      {stores.map((store) => (
        <Marker
          key={store.id}
          accessibilityLabel={store.title}
          coordinate={{ latitude: store.lat, longitude: store.lng }}
          pinColor={palette.primary.fill}
          onPress={() => onOpen(store)}
        />
      ))}
    </MapView>
  );
}
