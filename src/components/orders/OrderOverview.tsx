import type { Order } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { StepTimeline, type TimelineStep } from "@/src/components/ui/StepTimeline";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { describeOrderType } from "@/src/utils/orders/describe-order";
import { getOrderTimeline } from "@/src/utils/orders/get-order-timeline";
import { ORDER_STATE_STYLES } from "./order-state-styles";

type Props = { order: Order };

export function OrderOverview({ order }: Props) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormatters();
  const pointOfSale = useSelectedPointOfSale().pointsOfSale.find(({ id }) => id === order.pos_id);
  const copiesKey = order.origin === "allocation" ? "copiesAllocated" : "copiesOrdered";
  const copies = t(`orders.detail.${copiesKey}`, { count: order.item_count });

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
      <StepTimeline steps={steps} testID="order-timeline" />
    </Panel>
  );
}
