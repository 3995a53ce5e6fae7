import {
  countComplaintDaysLeft,
  type Clock,
  type DailyLogKey,
  type DeliveryShortage,
  type RouteShortfall,
} from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useRoundPointOfSale } from "@/src/hooks/route/use-round-point-of-sale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { TaskCard } from "./TaskCard";

export function NotSentTask({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <TaskCard
      icon="cloud-upload-outline"
      iconTone="red"
      title={t("today.tasks.notSent", { count })}
      subtitle={t("today.tasks.notSentHint")}
      onPress={() => router.navigate("/not-sent")}
      testID="task-not-sent"
    />
  );
}

export function UnsavedLogTask({ logKey, isCount }: { logKey: DailyLogKey; isCount: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pointsOfSale, selectPointOfSale } = useSelectedPointOfSale();
  const pointOfSale = pointsOfSale.find(({ id }) => id === logKey.pos_id);

  function openLog() {
    const { pos_id, date } = logKey;
    const pathname = isCount ? "/shelf-count" : "/record-day";
    if (pointOfSale?.closed_at)
      return router.navigate({ pathname, params: { date, closed_pos_id: pos_id } });
    selectPointOfSale(pos_id);
    router.navigate({ pathname, params: { date } });
  }

  if (!pointOfSale) return null;
  return (
    <TaskCard
      icon="create-outline"
      iconTone="amber"
      title={t(isCount ? "today.tasks.unsavedCount" : "today.tasks.unsavedLog")}
      subtitle={`${pointOfSale.name} · ${formatDate(logKey.date, "compact")}`}
      onPress={openLog}
      testID="task-unsaved-log"
    />
  );
}

/** Opens the order that covers the shortfall, else the cart with the missing copies. */
export function RouteTask({ shortfall }: { shortfall: RouteShortfall }) {
  const { product, needed, received, covering_order_id: orderId } = shortfall;
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const { posId } = useRoundPointOfSale();
  const missingCount = needed - received;
  const content = {
    icon: "bicycle-outline",
    title: product.title,
    subtitle: t("today.tasks.shortfall", { needed, count: received }),
    testID: "task-route",
  } as const;

  async function orderMissingCopies() {
    const lines = [{ product, qty: missingCount }];
    if (await addToCart({ mode: "order", posId, lines })) router.navigate("/cart");
  }

  if (orderId) {
    const tag = { tone: "blue", label: t("today.tasks.onOrder") } as const;
    return <TaskCard {...content} tag={tag} onPress={() => router.navigate(`/order/${orderId}`)} />;
  }
  if (!product.orderable)
    return <TaskCard {...content} onPress={() => router.navigate("/packing-list")} />;

  const label = t("today.tasks.orderMissing", { count: missingCount });
  return (
    <TaskCard {...content} tag={{ tone: "red", label }} onPress={() => void orderMissingCopies()} />
  );
}

export function ShortageTask({ shortage, clock }: { shortage: DeliveryShortage; clock: Clock }) {
  const { t } = useTranslation();
  const dayCount = countComplaintDaysLeft(shortage.delivered_at, clock);
  return (
    <TaskCard
      icon="alert-circle-outline"
      title={t("today.tasks.shortage", {
        number: shortage.order_number,
        count: shortage.missing_count,
      })}
      subtitle={t("today.tasks.shortageHint")}
      tag={
        dayCount === 0
          ? { tone: "amber", label: t("today.tasks.lastDay") }
          : { tone: "blue", label: t("common.time.days", { count: dayCount }) }
      }
      onPress={() =>
        router.navigate(`/order-complaints/new?order_id=${shortage.order_id}&shortage=1`)
      }
      testID="task-shortage"
    />
  );
}
