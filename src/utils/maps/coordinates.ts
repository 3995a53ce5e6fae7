export interface Coordinates {
  lat: number;
  lng: number;
}

/** About one metre. */
const DISPLAYED_DECIMALS = 5;

export const formatDegrees = (degrees: number): string => degrees.toFixed(DISPLAYED_DECIMALS);
