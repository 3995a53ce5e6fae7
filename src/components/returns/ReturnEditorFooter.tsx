import {
  checkReturnQuantity,
  checkReturnSubmission,
  getReturnTotals,
  type ReturnFormDetail,
} from "@dawnstand/contract";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useInvalidFieldIds } from "@/src/hooks/quantities/use-typed-text";
import type { ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnSave } from "@/src/hooks/returns/use-return-save";
import { useClock } from "@/src/hooks/use-clock";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { getEnteredItems } from "@/src/utils/returns/return-draft";
import { ReturnConfirmSheet } from "./ReturnConfirmSheet";
import { ReturnTotalsLine } from "./ReturnTotalsLine";

type Props = {
  form: ReturnFormDetail;
  fields: ReturnFields;
  onShowInvalid: (productIds: string[]) => void;
};

export function ReturnEditorFooter({ form, fields: { control }, onShowInvalid }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  const invalidTextIds = useInvalidFieldIds(form.id);
  const enteredItems = getEnteredItems(form.items, useWatch({ control, name: "quantities" }));
  const { saveReturn, lastAction, isSaving, isOffline, failure } = useReturnSave(
    form,
    enteredItems,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  // Above the keyboard, a small phone has room for the edited row and the buttons only.
  const showsDetails = useKeyboardState((keyboard) => !keyboard.isVisible);

  const totals = getReturnTotals(enteredItems);
  const overCapIds = enteredItems
    .filter(({ qty, cap }) => checkReturnQuantity(qty, cap))
    .map(({ product }) => product.id);
  const invalidIds = [...new Set([...overCapIds, ...invalidTextIds])];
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
      {showsDetails && invalidIds.length > 0 && (
        <Notice
          tone="red"
          text={t("returns.form.invalidCount", { count: invalidIds.length })}
          onPress={() => onShowInvalid(invalidIds)}
          testID="return-invalid"
        />
      )}
      {showsDetails && invalidIds.length === 0 && (
        <ReturnTotalsLine totals={totals} testID="return-totals" />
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
      {showsDetails && disabledReason && !(failure && isOffline) && (
        <Typography variant="caption" align="center" testID="return-submit-reason">
          {disabledReason}
        </Typography>
      )}
      {isConfirming && (
        <ReturnConfirmSheet
          enteredItems={enteredItems}
          disabledReason={disabledReason}
          onConfirm={submitReturn}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
