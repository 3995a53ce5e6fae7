import type { UncheckedDelivery } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TaskCard } from "@/src/components/today/TaskCard";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { useFormatters } from "@/src/hooks/use-formatters";

export function CheckInTask({ delivery }: { delivery: UncheckedDelivery }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getName = usePointOfSaleNames();
  const details = [
    getName(delivery.pos_id),
    formatDate(delivery.date, "compact"),
    t("orders.lineCount", { count: delivery.line_count }),
  ];
  return (
    <TaskCard
      icon="cube-outline"
      title={t("checkIn.task", { number: delivery.order_number })}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={() => router.navigate(`/check-in/${delivery.order_id}`)}
      testID="task-check-in"
    />
  );
}
