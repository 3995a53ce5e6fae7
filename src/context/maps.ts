import type { Coordinates } from "@/src/utils/maps/coordinates";

/** A map that fills its parent. A tap on the map or a drag of the pin moves the pin. */
export interface PinMapProps {
  /**
   * Null until the vendor sets it; the map then shows a faded pin at its center, ready to drag.
   * The camera follows a change that the map did not report.
   */
  pin: Coordinates | null;
  /** Where the camera starts while `pin` is null. With neither, the map shows the world. */
  initialCenter: Coordinates | null;
  onPinChange: (pin: Coordinates) => void;
}

export interface RouteMapStop extends Coordinates {
  id: string;
  /** The text inside the marker: the stop's sequence number. */
  label: string;
  state: "delivered" | "next" | "pending";
}

/** A map that fills its parent, starts fitted to `stops` and joins them in array order. */
export interface RouteMapProps {
  stops: readonly RouteMapStop[];
  selectedId?: string;
  onStopPress: (stopId: string) => void;
}
