import * as Location from 'expo-location';
import { useEffect, useState } from 'react';
import type { Point } from '@/utils/distance';

type Whereabouts = 'unasked' | 'denied' | Point;

async function locate(permission: Promise<Location.LocationPermissionResponse>): Promise<Whereabouts> {
  try {
    const { granted, status } = await permission;
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Location is switched off on the phone.
    return 'denied';
  }
}

/** Where the phone is. The position never leaves it, and permission is asked only on a tap. */
export function useWhereabouts(): [Whereabouts, () => Promise<void>] {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>('unasked');
  useEffect(() => void locate(Location.getForegroundPermissionsAsync()).then(setWhereabouts), []);
  return [whereabouts, () => locate(Location.requestForegroundPermissionsAsync()).then(setWhereabouts)];
}
