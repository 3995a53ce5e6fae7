import { useTranslation } from "react-i18next";
import type { LeavePrompt } from "@/src/hooks/use-leave-guard";
import { ConfirmSheet } from "./ConfirmSheet";

export function LeaveSheet(prompt: LeavePrompt) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...prompt}
      title={t("common.leave.title")}
      message={t("common.leave.message")}
      confirmLabel={t("common.leave.confirm")}
      cancelLabel={t("common.leave.cancel")}
      isDestructive
    />
  );
}
