export interface Point {
  lat: number;
  lng: number;
}

const EARTH_DIAMETER_KM = 12_742;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

export function kilometresBetween(a: Point, b: Point): number {
  const share =
    haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(share));
}

export function formatDistance(kilometres: number): string {
  return `${kilometres.toFixed(kilometres < 10 ? 1 : 0).replace('.', ',')}\u00a0км`;
}
