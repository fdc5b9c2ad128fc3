import 'leaflet/dist/leaflet.css';
import { iconSvg } from '@lukoshko/core';
import { divIcon, latLngBounds, map, marker, tileLayer } from 'leaflet';
import { useEffect, useRef, type ReactNode } from 'react';
import { appConfig } from '@/constants/config';
import { palette } from '@/constants/theme';
import type { StoreMapProps } from './StoreMap';

export const CAN_SHOW_MAP = true;

const pin = divIcon({ html: iconSvg('pin'), className: '', iconSize: [44, 44], iconAnchor: [22, 42] });

/** With no tile address set, the pins stand on a plain ground and no outside host is asked. */
export function StoreMap({ stores, city, onOpen }: StoreMapProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!frame.current) return;
    const view = map(frame.current, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      zoomSnap: 0.25,
    });
    view.fitBounds(latLngBounds(stores.filter((store) => !city || store.city === city)), {
      padding: [72, 48],
      maxZoom: 14,
    });
    if (appConfig.mapTilesUrl) tileLayer(appConfig.mapTilesUrl).addTo(view);
    for (const store of stores)
      marker(store, { icon: pin, title: `На карте: ${store.title}` })
        .on('click keypress', () => onOpen(store))
        .addTo(view);
    // Without tiles, the cities' names are all that tells one place from another.
    for (const store of new Map(stores.map((one) => [one.city, one])).values()) {
      const name = Object.assign(document.createElement('b'), { textContent: store.city });
      view.openTooltip(name, store, { permanent: true, direction: 'bottom' });
    }
    return () => void view.remove();
  }, [stores, city, onOpen]);
  return <div ref={frame} style={{ height: '100%', background: palette.primary.tint }} />;
}
