import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ChoicePill, type PillGroupProps } from "./ChoicePill";

/** The share of the row that is divided equally. The rest goes to gaps and to long labels. */
const EQUAL_SHARE_PERCENT = 80;

export function SegmentPills<Value extends string | number>(props: PillGroupProps<Value>) {
  const { label, options, value, onChange, testID } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row} testID={testID}>
      {options.map((option) => (
        <ChoicePill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { minWidth: `${EQUAL_SHARE_PERCENT / options.length}%` }]}
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  segment: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
}));
