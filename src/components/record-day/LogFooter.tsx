import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/src/components/ui/FieldError";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import {
  discardLogEdits,
  saveLogEdits,
  selectEditedSalesTotal,
  selectLogEdits,
} from "@/src/store/record-day/log-drafts";
import { CounterTotal } from "./CounterTotal";

type Props = { logKey: DailyLogKey; isReadOnly: boolean; hasInvalidField: boolean };

export function LogFooter({ logKey, isReadOnly, hasInvalidField }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const total = useAppSelector((state) => {
    if (!isReadOnly) return selectEditedSalesTotal(state, logKey);
    const log = selectDailyLog(state, logKey);
    return log.isLoaded ? log.salesTotal : undefined;
  });
  const hasEdits = useAppSelector((state) => selectLogEdits(state, logKey).length > 0);
  const { leavePrompt } = useLeaveGuard(!isReadOnly && (hasEdits || hasInvalidField), () =>
    dispatch(discardLogEdits(logKey)),
  );

  async function saveEdits() {
    const isStored = await dispatch(saveLogEdits(logKey));
    if (!isStored) return;
    showToast({
      message: t(isOnline ? "dailyLogs.recordDay.saved" : "dailyLogs.recordDay.savedOffline"),
    });
  }

  return (
    <>
      <CounterTotal total={total} testID="record-total">
        {!isReadOnly && (
          <PillButton
            label={t("common.save")}
            disabled={!hasEdits || hasInvalidField}
            onPress={() => void saveEdits()}
            testID="record-save"
          />
        )}
      </CounterTotal>
      {hasInvalidField && <FieldError message={t("dailyLogs.recordDay.invalidField")} />}
      <LeaveSheet {...leavePrompt} />
    </>
  );
}
