import type { Coordinates } from "./coordinates";

export function isSamePosition(first: Coordinates | null, second: Coordinates | null): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}
