import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FixedRegion } from "./FixedRegion";

type Props = { children: ReactNode; testID?: string };

/** The fixed strip of filters and search between a screen's header and its list. */
export function ScreenControls({ children, testID }: Props) {
  const styles = useStyles();
  return (
    <FixedRegion>
      <View style={styles.controls} testID={testID}>
        {children}
      </View>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
}));
