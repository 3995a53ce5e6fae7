import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { Typography } from "./Typography";

type Props = { label: string; value: string; isTotal?: boolean; testID?: string };

/** One line of a calculation. A value that is too wide moves below its label, so it is never cut. */
export function FigureRow({ label, value, isTotal, testID }: Props) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row} testID={testID}>
      <Typography
        variant={isTotal ? "strong" : "body"}
        color={isTotal ? "ink" : "softInk"}
        style={styles.label}
      >
        {label}
      </Typography>
      <Typography variant={isTotal ? "strong" : "body"} align="right" style={styles.value}>
        {value}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  label: { flexGrow: 1, flexBasis: "45%" },
  value: { marginLeft: "auto", maxWidth: "100%" },
}));
