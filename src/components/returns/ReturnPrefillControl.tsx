import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { useEnteredItems, type ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { listKeptCounts } from "@/src/utils/returns/return-counts";

type Props = {
  fields: ReturnFields;
  isPrefilled: boolean;
  onChange: (isPrefilled: boolean) => void;
};

export function ReturnPrefillControl(props: Props) {
  const { t } = useTranslation();
  if (props.isPrefilled) return <PrefillResult {...props} />;
  return (
    <PillButton
      label={t("returns.form.fill")}
      variant="outline"
      icon="flash-outline"
      isCompact
      onPress={() => props.onChange(true)}
      testID="return-prefill"
    />
  );
}

function PrefillResult({ fields, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const keptCounts = listKeptCounts(useEnteredItems(fields));
  const count = keptCounts.length;

  function replaceKeptCounts() {
    setIsSheetOpen(false);
    fields.replaceFigure(keptCounts, null);
  }

  const undo = { label: t("returns.form.unfill"), onPress: () => onChange(false) };
  const replace = { label: t("returns.form.kept.action"), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Notice
        tone={count > 0 ? "blue" : "green"}
        text={count > 0 ? t("returns.form.kept.notice", { count }) : t("returns.form.filled")}
        action={count > 0 ? replace : undo}
        testID="return-prefilled"
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t("returns.form.kept.title", { count })}
        message={t("returns.form.kept.message")}
        confirmLabel={t("returns.form.kept.accept")}
        onConfirm={replaceKeptCounts}
        onCancel={() => setIsSheetOpen(false)}
      >
        <PillButton
          label={t("returns.form.kept.unfill")}
          variant="outline"
          onPress={undo.onPress}
        />
      </ConfirmSheet>
    </>
  );
}
