import type { Coordinates } from "@/src/utils/maps/coordinates";

/** GeoJSON puts the longitude first. */
export function convertToPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function convertToCoordinates([lng, lat]: number[]): Coordinates {
  if (lng === undefined || lat === undefined) {
    throw new Error("A GeoJSON position must hold a longitude and a latitude.");
  }
  return { lat, lng };
}
