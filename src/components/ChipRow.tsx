import { ScrollView, View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ChoicePill, type PillGroupProps } from "./ChoicePill";

export function ChipRow<Value extends string | number>(props: PillGroupProps<Value>) {
  const { label, options, value, onChange, testID } = props;
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row} testID={testID}>
        {options.map((option) => (
          <ChoicePill
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            testID={testID && `${testID}-${option.value}`}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  // Cancels the screen's side padding, so that the chips scroll from edge to edge.
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
}));
