import type { Coordinates } from "./coordinates";

/** About 100 m. Keeps the bounds of a single point from having no area. */
const MARGIN_DEGREES = 0.001;

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** Returns the box around `points`, or null when there are none. */
export function getBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  return {
    north: Math.max(...latitudes) + MARGIN_DEGREES,
    south: Math.min(...latitudes) - MARGIN_DEGREES,
    east: Math.max(...longitudes) + MARGIN_DEGREES,
    west: Math.min(...longitudes) - MARGIN_DEGREES,
  };
}
