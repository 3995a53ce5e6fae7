import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";

type Props = { isPrefilled: boolean; onChange: (isPrefilled: boolean) => void };

export function ReturnPrefillControl({ isPrefilled, onChange }: Props) {
  const { t } = useTranslation();
  if (isPrefilled) {
    return (
      <Notice
        tone="green"
        text={t("returns.form.filled")}
        action={{ label: t("returns.form.unfill"), onPress: () => onChange(false) }}
        testID="return-prefilled"
      />
    );
  }
  return (
    <PillButton
      label={t("returns.form.fill")}
      variant="outline"
      icon="flash-outline"
      isCompact
      onPress={() => onChange(true)}
      testID="return-prefill"
    />
  );
}
