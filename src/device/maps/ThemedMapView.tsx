import { MapView, StyleURL } from "@rnmapbox/maps";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/src/hooks/use-theme";

type ThemedMapViewProps = Pick<
  ComponentProps<typeof MapView>,
  "accessibilityLabel" | "children" | "onMapIdle" | "onPress" | "testID"
>;

export function ThemedMapView(props: ThemedMapViewProps) {
  const { scheme } = useTheme();
  return (
    <MapView
      styleURL={scheme === "dark" ? StyleURL.Dark : StyleURL.Street}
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
