import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { children: ReactNode };

/** Lays tags and short captions side by side, wrapping when they do not fit. */
export function TagRow({ children }: Props) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
}));
