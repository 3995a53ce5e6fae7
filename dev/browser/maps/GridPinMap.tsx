import { useState, type PointerEvent } from "react";
import { useTranslation } from "react-i18next";
import { PinMarker } from "@/src/components/maps/PinMarker";
import type { PinMapProps } from "@/src/context/maps";
import type { Coordinates } from "@/src/utils/maps/coordinates";
import { isSamePosition } from "@/src/utils/maps/is-same-position";
import { GridSurface } from "./GridSurface";
import { projectCoordinates, unprojectOffset, type Offset } from "./projection";

const SAMPLE_TOWN_CENTER = { lat: 40.4168, lng: -3.7038 };
const PIXELS_PER_DEGREE = 100_000;

/** Returns the offset of the pointer from the center of the surface. */
function getPointerOffset(event: PointerEvent): Offset {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

export function GridPinMap({ pin, initialCenter, onPinChange }: PinMapProps) {
  const { t } = useTranslation();
  const [dragOffset, setDragOffset] = useState<Offset | null>(null);
  const [lastDrop, setLastDrop] = useState<{ pin: Coordinates; center: Coordinates } | null>(null);

  const center =
    lastDrop && isSamePosition(lastDrop.pin, pin)
      ? lastDrop.center
      : (pin ?? initialCenter ?? SAMPLE_TOWN_CENTER);
  const viewport = { center, scale: PIXELS_PER_DEGREE };
  const pinOffset = dragOffset ?? projectCoordinates(pin ?? center, viewport);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragOffset(getPointerOffset(event));
  }

  function dropPin(event: PointerEvent) {
    if (!dragOffset) return;
    const droppedPin = unprojectOffset(getPointerOffset(event), viewport);
    setDragOffset(null);
    setLastDrop({ pin: droppedPin, center });
    onPinChange(droppedPin);
  }

  return (
    <GridSurface
      aria-label={t("maps.pinMap")}
      data-testid="pin-map"
      style={{ touchAction: "none", cursor: "crosshair" }}
      onPointerDown={startDrag}
      onPointerMove={(event) => dragOffset && setDragOffset(getPointerOffset(event))}
      onPointerUp={dropPin}
    >
      <div
        data-testid="pin-map-pin"
        style={{
          position: "absolute",
          left: `calc(50% + ${pinOffset.x}px)`,
          top: `calc(50% + ${pinOffset.y}px)`,
          transform: "translate(-50%, -100%)",
          cursor: "grab",
        }}
      >
        <PinMarker isSet={pin !== null || dragOffset !== null} />
      </div>
    </GridSurface>
  );
}
