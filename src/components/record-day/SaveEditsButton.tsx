import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import type { EditDraft } from "@/src/store/record-day/edit-draft";

type Props = {
  draft: EditDraft;
  logKey: DailyLogKey;
  /** Called instead of saving while that product's row is invalid. */
  onShowRow: (productId: string) => void;
  testID: string;
};

/** Saves a log's edits in `draft`, and asks before the screen is left without doing so. */
export function SaveEditsButton({ draft, logKey, onShowRow, testID }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasEdits = useAppSelector((state) => draft.selectEdits(state, logKey).length > 0);
  const invalidId = useAppSelector((state) => draft.selectInvalidProductId(state, logKey));
  const { leavePrompt } = useLeaveGuard(hasEdits, () => dispatch(draft.discardEdits(logKey)));

  async function saveEdits() {
    if (invalidId) return onShowRow(invalidId);
    if (!(await dispatch(draft.saveEdits(logKey)))) return;
    showToast({
      message: t(isOnline ? "dailyLogs.recordDay.saved" : "dailyLogs.recordDay.savedOffline"),
    });
  }

  return (
    <>
      <PillButton
        label={t("common.save")}
        disabled={!hasEdits}
        onPress={() => void saveEdits()}
        testID={testID}
      />
      <LeaveSheet {...leavePrompt} />
    </>
  );
}
