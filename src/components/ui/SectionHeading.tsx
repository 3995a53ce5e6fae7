import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { PillButton } from "./PillButton";
import { Typography } from "./Typography";

type Props = { title: string; action?: { label: string; onPress: () => void }; testID?: string };

export function SectionHeading({ title, action, testID }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row} testID={testID}>
      <Typography role="heading" variant="strong" style={styles.title}>
        {title}
      </Typography>
      {action && <PillButton {...action} variant="text" isCompact style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", marginTop: space.xs },
  title: { flex: 1 },
  // The touch target overlaps the gaps around the heading instead of enlarging it.
  action: { marginVertical: -space.sm, marginRight: -space.md },
}));
