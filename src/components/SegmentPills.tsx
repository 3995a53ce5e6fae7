import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { ChoicePill, type PillGroupProps } from "./ChoicePill";

const MAX_EQUAL_SEGMENT_COUNT = 3;

/** Segments are equally wide while their labels fit; otherwise they follow their labels and wrap. */
export function SegmentPills<Value extends string | number>(props: PillGroupProps<Value>) {
  const { label, options, value, onChange, testID } = props;
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isEqualWidth = options.length <= MAX_EQUAL_SEGMENT_COUNT && fontScale <= maxFixedFontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.row} testID={testID}>
      {options.map((option) => (
        <ChoicePill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isEqualWidth && styles.equalWidth]}
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  equalWidth: { flexBasis: 0 },
  segment: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
}));
