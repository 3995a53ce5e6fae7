import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FixedRegion } from "./FixedRegion";

type Props = Pick<ViewProps, "children" | "onLayout">;

/** The raised sheet at the bottom of a screen. */
export function FooterBar(props: Props) {
  const styles = useStyles();
  return (
    <FixedRegion>
      <View {...props} style={styles.bar} />
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ color, corner, shadow, space }) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: color.sheet,
    boxShadow: shadow.raised,
  },
}));
