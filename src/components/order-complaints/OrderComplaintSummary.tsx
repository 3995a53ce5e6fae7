import type { OrderComplaint } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "@/src/api/orders";
import { RecordRow } from "@/src/components/ui/RecordRow";
import { Typography } from "@/src/components/ui/Typography";
import { describeTitles } from "@/src/utils/orders/describe-order";
import { REASON_ICONS } from "./complaint-styles";

const MAX_TITLE_COUNT = 4;

type Props = { complaint: OrderComplaint };

export function OrderComplaintSummary({ complaint }: Props) {
  const { t } = useTranslation();
  const order = useGetOrderQuery(complaint.order_id).currentData;

  function describeAffectedLines(): string {
    const lineCount = complaint.line_ids.length;
    if (lineCount === 0) return t("orderComplaints.wholeOrder");
    if (!order) return t("orders.lineCount", { count: lineCount });
    const lines = order.lines.filter((line) => complaint.line_ids.includes(line.id));
    const titles = lines.slice(0, MAX_TITLE_COUNT).map((line) => line.product.title);
    return describeTitles(t, titles, lineCount);
  }

  return (
    <RecordRow
      icon={REASON_ICONS[complaint.reason]}
      title={t(`orderComplaints.reasonTitles.${complaint.reason}`)}
      onPress={() => router.navigate(`/order/${complaint.order_id}`)}
      testID="order-complaint-summary"
    >
      <Typography variant="caption" numberOfLines={3}>
        {`${t("orders.numbered", { number: complaint.order_number })} · ${describeAffectedLines()}`}
      </Typography>
    </RecordRow>
  );
}
