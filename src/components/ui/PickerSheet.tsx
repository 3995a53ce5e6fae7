import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "./BottomSheet";
import { PillButton } from "./PillButton";

type PickerSheetProps = {
  title: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
};

/** Turns an inline date or time control into a dialog. */
export function PickerSheet(props: PickerSheetProps) {
  const { title, isConfirmDisabled, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen title={title} onClose={onCancel} testID="picker-sheet">
      {children}
      <PillButton
        label={t("common.done")}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        testID="picker-confirm"
      />
    </BottomSheet>
  );
}
