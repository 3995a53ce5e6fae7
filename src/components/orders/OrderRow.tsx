import type { OrderSummary } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { UnreadTag } from "@/src/components/alerts/UnreadTag";
import { RecordRow } from "@/src/components/ui/RecordRow";
import { TagRow } from "@/src/components/ui/TagRow";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { describeOrderType, describeTitles } from "@/src/utils/orders/describe-order";
import { OrderStateTag } from "./OrderStateTag";

type Props = {
  order: OrderSummary;
  /** Given when the vendor has several points of sale. It replaces the titles. */
  pointOfSaleName: string | undefined;
};

export const OrderRow = memo(function OrderRow({ order, pointOfSaleName }: Props) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const reservationCount = order.state === "cancelled" ? 0 : order.note_count;
  const summary = [
    formatInstantDate(order.submitted_at ?? order.created_at),
    describeOrderType(t, order),
    t("common.copyCount", { count: order.item_count }),
  ];

  return (
    <RecordRow
      icon={order.origin === "allocation" ? "business-outline" : "cube-outline"}
      title={t("orders.numbered", { number: order.number })}
      accessory={<OrderStateTag state={order.state} />}
      onPress={() => router.navigate(`/order/${order.id}`)}
      testID="order-row"
    >
      <Typography variant="caption">{summary.join(" · ")}</Typography>
      <TagRow>
        <Typography variant="caption" numberOfLines={1} style={styles.subject}>
          {pointOfSaleName ?? describeTitles(t, order.first_titles, order.line_count)}
        </Typography>
        {order.short_count > 0 && (
          <ToneTag tone="red" label={t("orders.short", { count: order.short_count })} />
        )}
        {reservationCount > 0 && (
          <ToneTag tone="grey" label={t("orders.reservationCount", { count: reservationCount })} />
        )}
      </TagRow>
      <UnreadTag subjectId={order.id} />
    </RecordRow>
  );
});

const styles = StyleSheet.create({ subject: { flexGrow: 1, flexBasis: "40%" } });
