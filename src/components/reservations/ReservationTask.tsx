import { sumQuantities } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TaskCard } from "@/src/components/today/TaskCard";
import { useOrderMissingCopies } from "@/src/hooks/reservations/use-order-missing-copies";
import type { Hold, HoldStatus } from "@/src/utils/reservations/list-holds";

const MAX_NAME_COUNT = 3;

type Props = { status: Exclude<HoldStatus, "awaited">; holds: readonly Hold[] };

/** Opens the reservations, or the cart with the copies that no supply covers. */
export function ReservationTask({ status, holds }: Props) {
  const { t } = useTranslation();
  const { copyCount, orderCopies } = useOrderMissingCopies(holds);
  const names = [...new Set(holds.map(({ reservation }) => reservation.customer))];
  const count = sumQuantities(
    holds.map(({ missingCount, reservation }) => ({
      qty: status === "ready" ? reservation.qty : missingCount,
    })),
  );
  const content = {
    icon: "bookmark-outline",
    iconTone: status === "not_arrived" ? "red" : undefined,
    title: t(`reservations.tasks.${status}`, { count }),
    subtitle:
      names.slice(0, MAX_NAME_COUNT).join(", ") + (names.length > MAX_NAME_COUNT ? "…" : ""),
    testID: "task-reservation",
  } as const;

  if (status !== "uncovered" || copyCount === 0) {
    return <TaskCard {...content} onPress={() => router.navigate("/reservations")} />;
  }
  const tag = { tone: "amber", label: t("reservations.order", { count: copyCount }) } as const;
  return <TaskCard {...content} tag={tag} onPress={() => void orderCopies()} />;
}
