import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getStopColors } from "@/src/components/maps/stop-colors";
import type { RouteMapProps } from "@/src/context/maps";
import { useTheme } from "@/src/hooks/use-theme";
import { getBounds } from "@/src/utils/maps/get-bounds";
import { GridSurface } from "./GridSurface";
import { fitViewport, projectCoordinates } from "./projection";

const MARKER_DIAMETER = 28;

export function GridRouteMap({ stops, selectedId, onStopPress }: RouteMapProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const bounds = getBounds(stops);
  const viewport = bounds && fitViewport(bounds, width - MARKER_DIAMETER, height - MARKER_DIAMETER);
  const markers = viewport
    ? stops.map((stop) => {
        const { x, y } = projectCoordinates(stop, viewport);
        return { stop, left: width / 2 + x, top: height / 2 + y };
      })
    : [];

  return (
    <View style={{ flex: 1 }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <GridSurface aria-label={t("maps.routeMap")} data-testid="route-map">
        <svg width={width} height={height} style={{ position: "absolute" }} aria-hidden>
          <polyline
            points={markers.map(({ left, top }) => `${left},${top}`).join(" ")}
            fill="none"
            stroke={theme.color.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </svg>
        {markers.map(({ stop, left, top }) => {
          const colors = getStopColors(theme, stop.state);
          const isSelected = stop.id === selectedId;
          return (
            <button
              key={stop.id}
              aria-label={t("maps.stop", { label: stop.label })}
              aria-pressed={isSelected}
              data-testid="route-map-stop"
              data-state={stop.state}
              onClick={() => onStopPress(stop.id)}
              style={{
                position: "absolute",
                left,
                top,
                zIndex: isSelected ? 1 : 0,
                minWidth: MARKER_DIAMETER,
                height: MARKER_DIAMETER,
                padding: 0,
                transform: `translate(-50%, -50%) scale(${isSelected ? 1.4 : 1})`,
                border: `2px solid ${colors.text}`,
                borderRadius: theme.corner.pill,
                backgroundColor: colors.fill,
                color: colors.text,
                fontFamily: theme.text.micro.fontFamily,
                fontSize: theme.text.micro.fontSize,
                cursor: "pointer",
              }}
            >
              {stop.label}
            </button>
          );
        })}
      </GridSurface>
    </View>
  );
}
