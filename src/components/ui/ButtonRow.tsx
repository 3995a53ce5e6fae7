import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { children: ReactNode; testID?: string };

/** Lays buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children, testID }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row} testID={testID}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, minWidth: "42%", maxWidth: "100%" },
}));
