import type { SupplyChange } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConflictSheet } from "@/src/components/requests/ConflictSheet";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useStandingOrderEdit } from "@/src/hooks/standing-orders/use-standing-order-edit";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeQuantityChange } from "@/src/utils/standing-orders/describe-plan";
import { getQuantity, setQuantity } from "@/src/utils/standing-orders/plan-fields";
import { describeDemand } from "@/src/utils/suggestions/describe-demand";

type Props = { change: SupplyChange };

export function SupplyChangeRow({ change }: Props) {
  const { standing_order: order, weekday, current_qty, proposed_qty, monthly_worth } = change;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { changePlan, sendRequest, write } = useStandingOrderEdit(order);
  const { title, cover_url } = order.product;
  const key = weekday ?? "edition";
  const summary = describeQuantityChange(t, key, current_qty, proposed_qty);
  const isWaiting =
    order.state === "requested" && getQuantity(order.quantities, key) === proposed_qty;

  function requestChange() {
    changePlan((plan) => setQuantity(plan, key, proposed_qty));
    sendRequest();
  }

  function describeWorth(): string {
    const isIncrease = proposed_qty > current_qty;
    if (monthly_worth === null) {
      const count = change.monthly_copies;
      return t(`standingOrders.suggested.${isIncrease ? "moreSales" : "fewerCopies"}`, { count });
    }
    const amount = formatAmount(monthly_worth);
    return t(`standingOrders.suggested.${isIncrease ? "moreEarned" : "lessBilled"}`, { amount });
  }

  const requestButton = !isWaiting && (
    <PillButton
      isCompact
      variant="outline"
      label={t("standingOrders.suggested.request")}
      aria-label={t("standingOrders.suggested.requestLabel", { change: summary, title })}
      isBusy={write.isSaving}
      disabled={write.isOffline}
      onPress={requestChange}
      testID="supply-change-request"
    />
  );

  return (
    <Panel isCompact testID="supply-change-row">
      <View style={styles.heading}>
        <CoverTile title={title} coverUrl={cover_url} />
        <View style={styles.texts}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="strong" color="accent">
            {summary}
          </Typography>
        </View>
        {!isLargeText && requestButton}
      </View>
      <View>
        <Typography variant="label">{describeWorth()}</Typography>
        <Typography variant="caption">{describeDemand(t, change, weekday).join(" · ")}</Typography>
      </View>
      {isLargeText && requestButton}
      {isWaiting && <ToneTag tone="amber" label={t("standingOrders.states.requested")} />}
      <SaveFailureNotice error={write.failure} onRetry={requestChange} />
      {write.conflictPrompt && <ConflictSheet {...write.conflictPrompt} />}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
}));
