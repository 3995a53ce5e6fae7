import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { MonthlySummarySheet } from "./MonthlySummarySheet";

export function AccountActions() {
  const { t } = useTranslation();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  return (
    <>
      <ButtonRow>
        <PillButton
          label={t("account.summary.title")}
          variant="outline"
          icon="document-text-outline"
          isCompact
          onPress={() => setIsChoosingMonth(true)}
          testID="account-summary"
        />
        <PillButton
          label={t("returns.title")}
          variant="outline"
          icon="return-up-back-outline"
          isCompact
          onPress={() => router.navigate("/returns")}
          testID="account-returns"
        />
      </ButtonRow>
      {isChoosingMonth && <MonthlySummarySheet onClose={() => setIsChoosingMonth(false)} />}
    </>
  );
}
