import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useRoundPointOfSale } from "@/src/hooks/route/use-round-point-of-sale";
import { roundWrite } from "@/src/store/route/round-write";

/** Renders nothing for a vendor with one open point of sale. */
export function RoundPointOfSaleField() {
  const { t } = useTranslation();
  const { posId, openPointsOfSale } = useRoundPointOfSale();
  const write = useOnlineWrite(roundWrite, "pos_id");
  const [chosenId, setChosenId] = useState<string>();
  if (openPointsOfSale.length < 2) return null;

  function choosePointOfSale(id: string) {
    setChosenId(id);
    return write.submit(() => ({ pos_id: id }));
  }

  return (
    <>
      <RowGroup role="radiogroup" title={t("route.options.leavesFrom")}>
        {openPointsOfSale.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            icon="storefront-outline"
            title={name}
            isSelected={id === (write.isSaving ? chosenId : posId)}
            disabled={write.isOffline}
            onPress={() => void choosePointOfSale(id)}
            testID="round-pos-option"
          />
        ))}
      </RowGroup>
      <Typography variant="caption">
        {t(write.isOffline ? "route.options.needsConnection" : "route.options.leavesFromHint")}
      </Typography>
      <SaveFailureNotice
        error={write.failure}
        onRetry={chosenId ? () => choosePointOfSale(chosenId) : undefined}
      />
    </>
  );
}
