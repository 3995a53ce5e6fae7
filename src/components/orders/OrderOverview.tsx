import { canCheckIn, type Order } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { StepTimeline, type TimelineStep } from "@/src/components/ui/StepTimeline";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { isCheckedIn } from "@/src/utils/check-in/check-in-lines";
import { describeOrderType } from "@/src/utils/orders/describe-order";
import { getOrderTimeline } from "@/src/utils/orders/get-order-timeline";
import { ORDER_STATE_STYLES } from "./order-state-styles";

type Props = { order: Order };

export function OrderOverview({ order }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatInstantDate, formatTime } = useFormatters();
  const pointOfSale = useSelectedPointOfSale().pointsOfSale.find(({ id }) => id === order.pos_id);
  const copiesKey = order.origin === "allocation" ? "copiesAllocated" : "copiesOrdered";
  const copies = t(`orders.detail.${copiesKey}`, { count: order.item_count });

  const latestEvent = order.events.at(-1);
  const steps = getOrderTimeline(order).map(({ state, at }): TimelineStep => ({
    key: state,
    label: t(`orders.states.${state}`),
    icon: ORDER_STATE_STYLES[state].icon,
    caption: at ? `${formatInstantDate(at)}\n${formatTime(at)}` : undefined,
    isReached: at !== null,
    tone: state === "cancelled" ? ORDER_STATE_STYLES.cancelled.tone : undefined,
  }));

  return (
    <Panel testID="order-overview">
      <View>
        <Typography variant="strong">{describeOrderType(t, order)}</Typography>
        <Typography variant="caption">
          {[pointOfSale?.name, copies].filter(Boolean).join(" · ")}
        </Typography>
      </View>
      {order.origin === "allocation" && latestEvent ? (
        <Typography testID="order-timeline">
          {`${t(`orders.states.${latestEvent.state}`)} · ${formatDateTime(latestEvent.at)}`}
        </Typography>
      ) : (
        <StepTimeline steps={steps} testID="order-timeline" />
      )}
      {canCheckIn(order.state, [...order.lines, ...order.removed_lines]) && (
        <PillButton
          label={t(isCheckedIn(order) ? "checkIn.correct" : "checkIn.title")}
          icon="checkmark-done-outline"
          variant="outline"
          isCompact
          onPress={() => router.navigate(`/check-in/${order.id}`)}
          testID="order-check-in"
        />
      )}
    </Panel>
  );
}
