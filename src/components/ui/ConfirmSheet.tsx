import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "./BottomSheet";
import { PillButton } from "./PillButton";
import { Typography } from "./Typography";

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Disables the confirm button and is shown below it. */
  disabledReason?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
  testID?: string;
};

export function ConfirmSheet(props: Props) {
  const { isOpen, title, message, onCancel, children, testID = "confirm-sheet" } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onCancel} testID={testID}>
      <Typography color="softInk">{message}</Typography>
      {children}
      <PillButton
        label={props.confirmLabel}
        variant={props.isDestructive ? "danger" : "primary"}
        isBusy={props.isBusy}
        disabledReason={props.disabledReason}
        onPress={props.onConfirm}
        testID="confirm-accept"
      />
      <PillButton
        label={props.cancelLabel ?? t("common.cancel")}
        variant="text"
        onPress={onCancel}
        testID="confirm-cancel"
      />
    </BottomSheet>
  );
}
