import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ChoicePill } from "./ChoicePill";
import type { IconName } from "./Icon";

export type PillGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
  testID?: string;
};

type Props<Value> = PillGroupProps<Value> & {
  style?: StyleProp<ViewStyle>;
  pillStyle?: StyleProp<ViewStyle>;
};

/** The radio group that `SegmentPills` and `ChipRow` lay out. */
export function PillGroup<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, style, pillStyle, testID } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]} testID={testID}>
      {options.map((option) => (
        <ChoicePill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={pillStyle}
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", gap: space.sm },
}));
