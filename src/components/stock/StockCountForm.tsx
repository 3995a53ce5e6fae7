import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PillButton } from "@/src/components/ui/PillButton";
import { TextField } from "@/src/components/ui/TextField";
import { parseWholeNumber } from "@/src/utils/parse-whole-number";

type Props = { availableCount: number; onSubmit: (soldCount: number) => void };

export function StockCountForm({ availableCount, onSubmit }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const leftCount = parseWholeNumber(text);
  const soldCount =
    leftCount !== null && leftCount <= availableCount ? availableCount - leftCount : null;

  function describeError(): string | null {
    if (text.trim() === "" || soldCount !== null) return null;
    if (leftCount === null) return t("errorCodes.whole_number");
    return t("stock.count.tooMany", { count: availableCount });
  }

  function submitCount() {
    if (soldCount !== null) onSubmit(soldCount);
  }

  return (
    <>
      <TextField
        label={t("stock.count.label")}
        hint={t("stock.count.hint")}
        error={describeError()}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCount}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
        testID="stock-count-input"
      />
      <PillButton
        label={
          soldCount === null
            ? t("stock.count.submit")
            : t("stock.count.submitSold", { count: soldCount })
        }
        disabled={soldCount === null}
        onPress={submitCount}
        testID="stock-count-submit"
      />
    </>
  );
}
