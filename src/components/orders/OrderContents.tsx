import type { Order } from "@dawnstand/contract";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useGetOrderComplaintsInfiniteQuery } from "@/src/api/order-complaints";
import { OrderComplaintRow } from "@/src/components/order-complaints/OrderComplaintRow";
import { RowList } from "@/src/components/ui/RowList";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { sortOrderLines } from "@/src/utils/orders/sort-order-lines";
import { OrderBill } from "./OrderBill";
import { OrderLineRow } from "./OrderLineRow";
import { OrderOverview } from "./OrderOverview";

type Props = { order: Order; onRefresh: () => unknown };

export function OrderContents({ order, onRefresh }: Props) {
  const { t } = useTranslation();
  const lines = useMemo(() => [...order.removed_lines, ...sortOrderLines(order)], [order]);
  const complaintsQuery = useGetOrderComplaintsInfiniteQuery({ order_id: order.id });
  const complaints = usePageItems(complaintsQuery.currentData);
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), complaintsQuery.refetch()]),
  );
  const linesHeading =
    order.state === "delivered" || order.lines.some((line) => line.counted_qty !== null)
      ? t("orders.detail.receivedHeading")
      : t(`orders.detail.linesHeading.${order.origin}`);

  return (
    <RowList
      items={lines}
      header={
        <>
          <OrderOverview order={order} />
          <OrderBill order={order} />
          {complaints.length > 0 && <SectionHeading title={t("orders.complaints")} />}
          {complaints.map((complaint) => (
            <OrderComplaintRow key={complaint.id} complaint={complaint} />
          ))}
          <SectionHeading title={linesHeading} />
        </>
      }
      renderItem={({ item }) => <OrderLineRow line={item} state={order.state} />}
      refreshControl={refreshControl}
    />
  );
}
