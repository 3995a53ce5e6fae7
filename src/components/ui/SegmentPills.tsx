import { useWindowDimensions } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { PillGroup, type PillGroupProps } from "./PillGroup";

const MAX_EQUAL_SEGMENT_COUNT = 3;

/** Segments are equally wide while their labels fit; otherwise they follow their labels and wrap. */
export function SegmentPills<Value extends string | number>(props: PillGroupProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isEqualWidth = props.options.length <= MAX_EQUAL_SEGMENT_COUNT && fontScale <= 1;

  return (
    <PillGroup
      {...props}
      style={styles.row}
      pillStyle={[styles.segment, isEqualWidth && styles.equalWidth]}
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexWrap: "wrap" },
  equalWidth: { flexBasis: 0 },
  segment: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
}));
