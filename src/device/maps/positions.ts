import type { Coordinates } from "@/src/context/maps";

/** GeoJSON puts the longitude first. */
export function toPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: number[]): Coordinates {
  if (lng === undefined || lat === undefined) {
    throw new Error("A GeoJSON position must hold a longitude and a latitude.");
  }
  return { lat, lng };
}
