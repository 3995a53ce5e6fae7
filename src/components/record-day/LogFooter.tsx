import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/src/components/ui/FieldError";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { logDraft, selectEditedSalesTotal } from "@/src/store/record-day/log-drafts";
import { CounterTotal } from "./CounterTotal";
import { SaveEditsButton } from "./SaveEditsButton";

type Props = { logKey: DailyLogKey; isReadOnly: boolean; onShowRow: (productId: string) => void };

export function LogFooter({ logKey, isReadOnly, onShowRow }: Props) {
  const { t } = useTranslation();
  const total = useAppSelector((state) => {
    if (!isReadOnly) return selectEditedSalesTotal(state, logKey);
    const log = selectDailyLog(state, logKey);
    return log.isLoaded ? log.salesTotal : undefined;
  });
  const invalidId = useAppSelector((state) => logDraft.selectInvalidProductId(state, logKey));

  return (
    <>
      <CounterTotal total={total} testID="record-total">
        {!isReadOnly && (
          <SaveEditsButton
            draft={logDraft}
            logKey={logKey}
            onShowRow={onShowRow}
            testID="record-save"
          />
        )}
      </CounterTotal>
      {invalidId && !isReadOnly && <FieldError message={t("dailyLogs.recordDay.invalidField")} />}
    </>
  );
}
