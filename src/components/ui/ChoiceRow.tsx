import { Icon } from "./Icon";
import { MenuRow, type RowContent } from "./MenuRow";

const INDICATOR_ICONS = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

type Props = RowContent & {
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
  role?: keyof typeof INDICATOR_ICONS;
};

export function ChoiceRow({ isSelected, role = "radio", ...rowProps }: Props) {
  const icons = INDICATOR_ICONS[role];
  return (
    <MenuRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? "accent" : "softInk"}
          size="large"
        />
      }
    />
  );
}
