import {
  addDays,
  getAgreedPlan,
  getRemainingPlan,
  isRecentlyDeclined,
  type StandingOrder,
  type SupplyPeriod,
} from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { Notice } from "@/src/components/ui/Notice";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { describePause, describeQuantityChanges } from "@/src/utils/standing-orders/describe-plan";
import { getQuantitiesInForce } from "@/src/utils/standing-orders/plan-fields";

type Props = { order: StandingOrder };

const joinParts = (parts: (string | false | null)[]) => parts.filter(Boolean).join(" · ");

/** Shows how a request, a later confirmed change or a pause differs from what is in force. */
export function StandingOrderStatus({ order }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const request = getRemainingPlan(order, today);
  const confirmedPause = getAgreedPlan(order, today).pause;
  const laterPeriods = order.confirmed_periods.filter(
    ({ from_date }) => from_date > addDays(today, 1),
  );

  function describePeriod({ from_date, quantities }: SupplyPeriod, comparedDate = from_date) {
    const from = getQuantitiesInForce(order, comparedDate);
    const changes = describeQuantityChanges(t, order, { from, to: quantities });
    const start = t("standingOrders.startsOn", { date: formatters.formatDate(from_date) });
    return joinParts([...changes, changes.length > 0 && start]);
  }

  const requestSummary = joinParts([
    describePeriod(order, request.from_date),
    !shallowEqual(request.pause, confirmedPause) && describePause(t, formatters, request.pause),
  ]);

  return (
    <>
      {order.state === "requested" && (
        <Notice
          tone="amber"
          icon="time-outline"
          text={t("standingOrders.states.requested")}
          detail={requestSummary}
          testID="standing-order-waiting"
        />
      )}
      {isRecentlyDeclined(order, today) && (
        <Notice
          tone="grey"
          icon="close-circle-outline"
          text={t("standingOrders.states.declined")}
          detail={joinParts([requestSummary, order.note])}
          testID="standing-order-declined"
        />
      )}
      {order.state === "confirmed" && order.note && (
        <Notice tone="green" text={t("standingOrders.states.confirmed")} detail={order.note} />
      )}
      {laterPeriods.map((period) => (
        <Notice
          key={period.from_date}
          tone="green"
          text={t("standingOrders.states.confirmed")}
          detail={describePeriod(period, addDays(period.from_date, -1))}
        />
      ))}
      {confirmedPause && (
        <Notice
          tone="blue"
          icon="pause-circle-outline"
          text={describePause(t, formatters, confirmedPause)}
        />
      )}
    </>
  );
}
