import { canCheckIn } from "@dawnstand/contract";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { CheckInFooter } from "@/src/components/check-in/CheckInFooter";
import { CheckInRow, type CheckInItem } from "@/src/components/check-in/CheckInRow";
import { CountList } from "@/src/components/count-list/CountList";
import type { CountRowBinding } from "@/src/components/count-list/CountRow";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useCountList } from "@/src/hooks/count-list/use-count-list";
import { useLiveOrder } from "@/src/hooks/orders/use-live-order";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { listKeyedLines } from "@/src/utils/check-in/check-in-lines";
import { getListedQuantity } from "@/src/utils/orders/delivered-quantities";

const renderRow = (binding: CountRowBinding<CheckInItem>) => <CheckInRow {...binding} />;

export default function CheckInScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, fetchedOrder, query } = useLiveOrder(id);
  const getName = usePointOfSaleNames();
  const items = useMemo((): CheckInItem[] => {
    if (!order || !canCheckIn(order.state, [...order.lines, ...order.removed_lines])) return [];
    return listKeyedLines(order).map(({ key, line }) => ({
      id: key,
      product: line.product,
      expected: getListedQuantity(line),
      line,
    }));
  }, [order]);
  const list = useCountList(items);
  const subtitleParts = order && [
    t("orders.numbered", { number: order.number }),
    getName(order.pos_id),
  ];

  return (
    <ScreenFrame
      title={t("checkIn.title")}
      subtitle={subtitleParts?.filter(Boolean).join(" · ")}
      footer={
        fetchedOrder &&
        items.length > 0 && (
          <CheckInFooter fetchedOrder={fetchedOrder} items={items} onShowRow={list.revealRow} />
        )
      }
      testID="check-in-screen"
    >
      <CountList
        list={list}
        query={query}
        renderRow={renderRow}
        empty={{
          icon: "cube-outline",
          title: t("checkIn.empty.title"),
          message: t("checkIn.empty.message"),
          action: {
            label: t("checkIn.empty.action"),
            onPress: () => router.replace(`/order/${id}`),
          },
        }}
        testID="check-in"
      />
    </ScreenFrame>
  );
}
