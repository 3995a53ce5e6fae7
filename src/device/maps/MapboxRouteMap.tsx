import { Camera, CircleLayer, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { getStopColors } from "@/src/components/maps/stop-colors";
import type { RouteMapProps, RouteMapStop } from "@/src/context/maps";
import { useTheme } from "@/src/hooks/use-theme";
import type { Theme } from "@/src/theme";
import { getBounds } from "@/src/utils/maps/get-bounds";
import { convertToPosition } from "./positions";
import { ThemedMapView } from "./ThemedMapView";

/** Orders overlapping markers: the higher value is drawn on top. */
const SORT_KEYS = { delivered: 0, pending: 1, next: 2, selected: 3 };

function createStopFeature(stop: RouteMapStop, isSelected: boolean, theme: Theme): GeoJSON.Feature {
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: convertToPosition(stop) },
    properties: {
      stopId: stop.id,
      label: stop.label,
      radius: (isSelected ? theme.size.touch : theme.size.largeIcon) / 2,
      sortKey: SORT_KEYS[isSelected ? "selected" : stop.state],
      ...getStopColors(theme, stop.state),
    },
  };
}

function createPath(stops: readonly RouteMapStop[]): GeoJSON.MultiLineString {
  // A GeoJSON line needs two positions.
  return {
    type: "MultiLineString",
    coordinates: stops.length > 1 ? [stops.map(convertToPosition)] : [],
  };
}

/** Draws the stops as style layers, not as views, since a route may have over a thousand. */
export function MapboxRouteMap({ stops, selectedId, onStopPress }: RouteMapProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [bounds] = useState(() => getBounds(stops));
  const path = useMemo(() => createPath(stops), [stops]);
  const markers = useMemo<GeoJSON.FeatureCollection>(
    () => ({
      type: "FeatureCollection",
      features: stops.map((stop) => createStopFeature(stop, stop.id === selectedId, theme)),
    }),
    [stops, selectedId, theme],
  );

  function reportStopPress({ features }: { features: GeoJSON.Feature[] }) {
    const stopId: unknown = features[0]?.properties?.stopId;
    if (typeof stopId === "string") onStopPress(stopId);
  }

  return (
    <ThemedMapView accessibilityLabel={t("maps.routeMap")} testID="route-map">
      {bounds && (
        <Camera
          defaultSettings={{
            bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
            padding: {
              paddingTop: theme.space.xl,
              paddingRight: theme.space.xl,
              paddingBottom: theme.space.xl,
              paddingLeft: theme.space.xl,
            },
          }}
        />
      )}
      <ShapeSource id="route-path" shape={path}>
        <LineLayer
          id="route-line"
          style={{ lineColor: theme.color.accent, lineWidth: theme.space.xs, lineJoin: "round" }}
        />
      </ShapeSource>
      <ShapeSource id="route-stops" shape={markers} onPress={reportStopPress}>
        <CircleLayer
          id="route-stop-discs"
          style={{
            circleRadius: ["get", "radius"],
            circleSortKey: ["get", "sortKey"],
            circleColor: ["get", "fill"],
            circleStrokeColor: ["get", "text"],
            circleStrokeWidth: theme.size.thickBorder,
          }}
        />
      </ShapeSource>
      {/* A source of their own, so that the discs never wait for the labels' font to download. */}
      <ShapeSource id="route-labels" shape={markers}>
        <SymbolLayer
          id="route-stop-labels"
          style={{
            textField: ["get", "label"],
            textColor: ["get", "text"],
            textSize: theme.text.micro.fontSize,
            // Of two labels that collide, the one with the lower key is kept.
            symbolSortKey: ["-", ["get", "sortKey"]],
          }}
        />
      </ShapeSource>
    </ThemedMapView>
  );
}
