export interface Coordinates {
  lat: number;
  lng: number;
}

export const DOHA_COORDINATES: Coordinates = { lat: 25.3, lng: 51.525 };

/** About one metre. */
const DECIMAL_COUNT = 5;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(DECIMAL_COUNT)), lng: Number(lng.toFixed(DECIMAL_COUNT)) };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
