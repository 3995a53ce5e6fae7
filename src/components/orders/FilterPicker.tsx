import { useState } from "react";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { Icon } from "@/src/components/ui/Icon";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props<Value> = {
  title: string;
  values: readonly Value[];
  /** Undefined applies no filter. */
  value: Value | undefined;
  getLabel: (value: Value | undefined) => string;
  onChange: (value: Value | undefined) => void;
  testID: string;
};

/** A pill that shows a filter's value and opens a sheet to change it. */
export function FilterPicker<Value extends string>(props: Props<Value>) {
  const { title, values, value, getLabel, onChange, testID } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const color = value ? "onAccent" : "softInk";

  function selectOption(option: Value | undefined) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${getLabel(value)}`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, value !== undefined && styles.active]}
        testID={testID}
      >
        <Typography variant="label" color={color} style={styles.label}>
          {value ? getLabel(value) : title}
        </Typography>
        <Icon name="chevron-down" color={color} size="small" />
      </Touchable>
      <BottomSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup" aria-label={title}>
          {[undefined, ...values].map((option) => (
            <ChoiceRow
              key={option ?? "all"}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
              testID={`${testID}-${option ?? "all"}`}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  pill: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
    backgroundColor: color.sheet,
  },
  active: { backgroundColor: color.accent },
  label: { flexGrow: 1, flexShrink: 1 },
}));
