import { MapView, StyleURL } from "@rnmapbox/maps";
import { useEffect, useState, type ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/src/hooks/use-theme";

export const STYLE_TIMEOUT_MS = 10_000;

type ThemedMapViewProps = Pick<
  ComponentProps<typeof MapView>,
  "accessibilityLabel" | "children" | "onMapIdle" | "onPress" | "testID"
>;

function createBlankStyle(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
    sources: {},
    layers: [
      { id: "background", type: "background", paint: { "background-color": backgroundColor } },
    ],
  });
}

/** Mapbox draws no layer until a style has loaded, so a blank style replaces one that does not. */
export function ThemedMapView(props: ThemedMapViewProps) {
  const { color, scheme } = useTheme();
  const [styleStatus, setStyleStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const hasFailed = styleStatus === "failed";
  const styleUrl = scheme === "dark" ? StyleURL.Dark : StyleURL.Street;

  useEffect(() => {
    if (styleStatus !== "loading") return;
    const timer = setTimeout(() => setStyleStatus("failed"), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [styleStatus]);

  // Only the first outcome counts: a missing tile is also a loading error.
  function finishLoading(outcome: "loaded" | "failed") {
    setStyleStatus((status) => (status === "loading" ? outcome : status));
  }

  return (
    <MapView
      key={hasFailed ? "blank" : "streets"}
      styleURL={hasFailed ? undefined : styleUrl}
      styleJSON={hasFailed ? createBlankStyle(color.well) : undefined}
      onDidFinishLoadingStyle={() => finishLoading("loaded")}
      onMapLoadingError={() => finishLoading("failed")}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android: a surface view ignores rounded corners, and a scroll view would take the drag.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      style={styles.map}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
