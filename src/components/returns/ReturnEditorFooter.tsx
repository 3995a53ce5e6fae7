import { checkReturnSubmission, getReturnTotals, type ReturnFormDetail } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { CountProgress } from "@/src/components/count-list/CountProgress";
import { ConflictSheet } from "@/src/components/requests/ConflictSheet";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useInvalidFieldIds } from "@/src/hooks/quantities/use-typed-text";
import { useEnteredItems, type ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnSave } from "@/src/hooks/returns/use-return-save";
import type { ReturnStand } from "@/src/hooks/returns/use-return-stands";
import { useClock } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { getCountProgress, listOverCapRowIds } from "@/src/utils/returns/return-counts";
import { parseCountKey } from "@/src/utils/returns/return-draft";
import { ReturnConfirmSheet } from "./ReturnConfirmSheet";

type Props = {
  form: ReturnFormDetail;
  fields: ReturnFields;
  stands: readonly ReturnStand[];
  /** The stand on screen. */
  posId: string | null;
  onRevealRow: (rowId: string) => void;
};

export function ReturnEditorFooter({ form, fields, stands, posId, onRevealRow }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const clock = useClock();
  const invalidTextIds = useInvalidFieldIds(form.id);
  const { saveReturn, lastAction, isSaving, isOffline, failure, conflictPrompt } = useReturnSave(
    form,
    stands,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  // Above the keyboard, a small phone has room for the edited row and the buttons only.
  const showsDetails = useKeyboardState((keyboard) => !keyboard.isVisible);

  /** Text can outlive its row, since the back office can remove a product from the form. */
  function hasRow(rowId: string): boolean {
    const key = parseCountKey(rowId);
    return (
      form.items.some((item) => item.product.id === key.productId) &&
      stands.some((stand) => stand.posId === key.posId)
    );
  }

  const enteredItems = useEnteredItems(fields);
  const totals = getReturnTotals(enteredItems);
  const invalidIds = [
    ...new Set([...invalidTextIds.filter(hasRow), ...listOverCapRowIds(enteredItems, posId)]),
  ];
  const [firstInvalidId] = invalidIds;
  const refusalCode = checkReturnSubmission({ deadline: form.deadline, ...totals }, clock);
  const refusal = refusalCode && translateErrorCode(t, refusalCode);
  const isClosed = refusalCode === "deadline_passed";
  const disabledReason = isOffline && !isClosed ? t("returns.form.offline") : refusal;
  const canSaveDraft = !isOffline && !isClosed && invalidIds.length === 0;
  const canSubmit = canSaveDraft && refusalCode === null;

  function saveDraft() {
    Keyboard.dismiss();
    void saveReturn("draft");
  }

  function requestConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function submitReturn() {
    setIsConfirming(false);
    void saveReturn("submit");
  }

  function getRetryAction() {
    if (lastAction === "draft") return canSaveDraft ? saveDraft : undefined;
    return canSubmit ? requestConfirmation : undefined;
  }

  return (
    <>
      {showsDetails && <SaveFailureNotice error={failure} onRetry={getRetryAction()} />}
      {showsDetails && firstInvalidId !== undefined && (
        <Notice
          tone="red"
          text={t("returns.form.invalidCount", { count: invalidIds.length })}
          onPress={() => onRevealRow(firstInvalidId)}
          testID="return-invalid"
        />
      )}
      {showsDetails && invalidIds.length === 0 && (
        <View style={styles.summary}>
          <Typography aria-live="polite" variant="label" testID="return-totals">
            {totals.copyCount === 0 && !isClosed
              ? refusal
              : `${t("common.copyCount", { count: totals.copyCount })} · ${formatAmount(totals.coverValue)}`}
          </Typography>
          <CountProgress {...getCountProgress(form.items, enteredItems, posId)} />
        </View>
      )}
      <ButtonRow>
        <PillButton
          label={t("returns.form.saveDraft")}
          variant="outline"
          isCompact
          disabled={!canSaveDraft}
          isBusy={isSaving && lastAction === "draft"}
          onPress={saveDraft}
          testID="return-save-draft"
        />
        <PillButton
          label={t("common.submit")}
          isCompact
          disabled={!canSubmit}
          isBusy={isSaving && lastAction === "submit"}
          onPress={requestConfirmation}
          testID="return-submit"
        />
      </ButtonRow>
      {showsDetails && (isClosed || (isOffline && !failure)) && (
        <Typography variant="caption" align="center" testID="return-submit-reason">
          {disabledReason}
        </Typography>
      )}
      {isConfirming && (
        <ReturnConfirmSheet
          enteredItems={enteredItems}
          stands={stands}
          disabledReason={disabledReason}
          onConfirm={submitReturn}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      {conflictPrompt && <ConflictSheet {...conflictPrompt} />}
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
}));
