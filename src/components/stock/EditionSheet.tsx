import {
  type AdjustmentReason,
  adjustmentReasonSchema,
  type StockItem,
  type StockLevel,
} from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoicePill } from "@/src/components/ui/ChoicePill";
import { Typography } from "@/src/components/ui/Typography";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeEdition } from "@/src/utils/orders/describe-order";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";
import { getCopiesLeft } from "@/src/utils/stock/live-stock";
import { AdjustmentForm } from "./AdjustmentForm";
import { EditionHistory } from "./EditionHistory";
import { HISTORY_ICONS } from "./history-styles";

type Props = { item: StockItem; level: StockLevel; posId: string | undefined; onClose: () => void };

/** An edition's history, and the actions that move its copies or write them off. */
export function EditionSheet({ item, level, posId, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = usePointOfSaleNames();
  const { pointOfSale, openPointsOfSale } = useSelectedPointOfSale();
  const canMove = openPointsOfSale.some(({ id }) => id !== (posId ?? pointOfSale?.id));
  const [reason, setReason] = useState<AdjustmentReason>();
  const reasons = adjustmentReasonSchema.options.filter((option) => canMove || option !== "moved");
  const summary = [describeCopiesLeft(t, getCopiesLeft(level)), getName(posId ?? null)];

  return (
    <BottomSheet
      isOpen
      title={describeEdition(t, item.product)}
      onClose={onClose}
      testID="edition-sheet"
    >
      <Typography variant="strong" aria-live="polite" testID="edition-left">
        {summary.filter(Boolean).join(" · ")}
      </Typography>
      {reason ? (
        <AdjustmentForm
          product={item.product}
          reason={reason}
          posId={posId}
          onClose={() => setReason(undefined)}
        />
      ) : (
        <>
          <View style={styles.actions}>
            {reasons.map((option) => (
              <ChoicePill
                key={option}
                label={t(`adjustments.actions.${option}`)}
                icon={HISTORY_ICONS[option]}
                onPress={() => setReason(option)}
                style={styles.action}
                testID={`edition-${option}`}
              />
            ))}
          </View>
          <EditionHistory item={item} posId={posId} />
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
}));
