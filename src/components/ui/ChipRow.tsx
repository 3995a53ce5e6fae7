import { ScrollView } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { PillGroup, type PillGroupProps } from "./PillGroup";

export function ChipRow<Value extends string | number>(props: PillGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <PillGroup {...props} style={styles.row} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  // Cancels the screen's side padding, so that the chips scroll from edge to edge.
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg },
}));
