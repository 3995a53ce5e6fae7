import type { Coordinates } from "@/src/utils/maps/coordinates";
import type { Bounds } from "@/src/utils/maps/get-bounds";

export interface Viewport {
  center: Coordinates;
  /** Pixels per degree of latitude. */
  scale: number;
}

/** Pixels from the center of the viewport, with `y` pointing down. */
export interface Offset {
  x: number;
  y: number;
}

function getLongitudeScale({ center, scale }: Viewport): number {
  return scale * Math.cos((center.lat * Math.PI) / 180);
}

export function projectCoordinates({ lat, lng }: Coordinates, viewport: Viewport): Offset {
  return {
    x: (lng - viewport.center.lng) * getLongitudeScale(viewport),
    y: (viewport.center.lat - lat) * viewport.scale,
  };
}

export function unprojectOffset({ x, y }: Offset, viewport: Viewport): Coordinates {
  return {
    lat: viewport.center.lat - y / viewport.scale,
    lng: viewport.center.lng + x / getLongitudeScale(viewport),
  };
}

/** Returns the closest viewport that shows `bounds` in `width` by `height` pixels. */
export function fitViewport(bounds: Bounds, width: number, height: number): Viewport {
  const center = { lat: (bounds.north + bounds.south) / 2, lng: (bounds.east + bounds.west) / 2 };
  const unitWidth = (bounds.east - bounds.west) * getLongitudeScale({ center, scale: 1 });
  return { center, scale: Math.min(width / unitWidth, height / (bounds.north - bounds.south)) };
}
