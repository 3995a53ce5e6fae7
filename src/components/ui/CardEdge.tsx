import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FixedRegion } from "./FixedRegion";

type Props = { side: "left" | "right"; children: ReactNode };

/** Lays a tag over a card's top edge, so that it appears without moving any control. */
export function CardEdge({ side, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.edge, styles[side]]}>
      <FixedRegion>{children}</FixedRegion>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  edge: { position: "absolute", top: -space.sm, pointerEvents: "none" },
  left: { left: 0 },
  right: { right: space.md },
}));
