import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import type { ConflictPrompt } from "@/src/hooks/requests/use-versioned-save";
import { useIsOnline } from "@/src/hooks/use-connectivity";

const SIDES = ["mine", "theirs"] as const;
type Side = (typeof SIDES)[number];

/** Asks which value to keep of each field that both sides changed. It is open while mounted. */
export function ConflictSheet({ conflicts, onAnswer, onCancel }: ConflictPrompt) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sidesByKey, setSidesByKey] = useState<Record<string, Side>>({});
  const keys = conflicts.map(({ key }) => key);

  return (
    <BottomSheet
      isOpen
      title={t("writes.conflict.title")}
      onClose={onCancel}
      testID="conflict-sheet"
    >
      <Typography color="softInk">{t("writes.conflict.message")}</Typography>
      {conflicts.map((conflict) => (
        <RowGroup key={conflict.key} title={conflict.label} role="radiogroup" testID="conflict">
          {SIDES.map((side) => (
            <ChoiceRow
              key={side}
              title={conflict[side]}
              subtitle={t(`writes.conflict.${side}`)}
              isSelected={(sidesByKey[conflict.key] ?? "mine") === side}
              onPress={() => setSidesByKey((sides) => ({ ...sides, [conflict.key]: side }))}
              testID={`conflict-${side}`}
            />
          ))}
        </RowGroup>
      ))}
      <PillButton
        label={t("writes.conflict.confirm")}
        disabledReason={isOnline ? null : t("common.needsConnection")}
        onPress={() => onAnswer(keys.filter((key) => sidesByKey[key] === "theirs"))}
        testID="conflict-confirm"
      />
      {conflicts.length > 1 && (
        <PillButton
          label={t("writes.conflict.keepAllStored")}
          variant="text"
          disabled={!isOnline}
          onPress={() => onAnswer(keys)}
          testID="conflict-keep-stored"
        />
      )}
    </BottomSheet>
  );
}
