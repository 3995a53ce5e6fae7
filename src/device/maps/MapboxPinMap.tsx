import { Camera, PointAnnotation } from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { PinMarker } from "@/src/components/maps/PinMarker";
import type { PinMapProps } from "@/src/context/maps";
import type { Coordinates } from "@/src/utils/maps/coordinates";
import { isSamePosition } from "@/src/utils/maps/is-same-position";
import { convertToCoordinates, convertToPosition } from "./positions";
import { ThemedMapView } from "./ThemedMapView";

const WORLD_CENTER = { lat: 25, lng: -20 };
const WORLD_ZOOM = 0;
const STREET_ZOOM = 16;
const PIN_TIP_ANCHOR = { x: 0.5, y: 1 };

export function MapboxPinMap({ pin, initialCenter, onPinChange }: PinMapProps) {
  const { t } = useTranslation();
  const camera = useRef<Camera>(null);
  const displayedPin = useRef(pin);
  const [mapCenter, setMapCenter] = useState<Coordinates>(pin ?? initialCenter ?? WORLD_CENTER);
  const [initialCamera] = useState({
    centerCoordinate: convertToPosition(mapCenter),
    zoomLevel: (pin ?? initialCenter) ? STREET_ZOOM : WORLD_ZOOM,
  });

  useEffect(() => {
    if (!pin || isSamePosition(pin, displayedPin.current)) return;
    displayedPin.current = pin;
    camera.current?.setCamera({
      centerCoordinate: convertToPosition(pin),
      zoomLevel: STREET_ZOOM,
      animationMode: "none",
    });
  }, [pin]);

  function movePin({ geometry }: GeoJSON.Feature<GeoJSON.Point>) {
    displayedPin.current = convertToCoordinates(geometry.coordinates);
    onPinChange(displayedPin.current);
  }

  return (
    <ThemedMapView
      accessibilityLabel={t("maps.pinMap")}
      onPress={movePin}
      onMapIdle={({ properties }) => setMapCenter(convertToCoordinates(properties.center))}
      testID="pin-map"
    >
      <Camera ref={camera} defaultSettings={initialCamera} />
      <PointAnnotation
        // A new key redraws the annotation's bitmap.
        key={pin ? "set" : "unset"}
        id="pin"
        coordinate={convertToPosition(pin ?? mapCenter)}
        anchor={PIN_TIP_ANCHOR}
        draggable
        onDragEnd={movePin}
      >
        <PinMarker isSet={pin !== null} />
      </PointAnnotation>
    </ThemedMapView>
  );
}
