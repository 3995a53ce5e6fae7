import type { OrderComplaint } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { UnreadTag } from "@/src/components/alerts/UnreadTag";
import { RecordRow } from "@/src/components/ui/RecordRow";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { REASON_ICONS } from "./complaint-styles";
import { OrderComplaintStateTag } from "./OrderComplaintStateTag";

type Props = { complaint: OrderComplaint };

export const OrderComplaintRow = memo(function OrderComplaintRow({ complaint }: Props) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const orderName = t("orders.numbered", { number: complaint.order_number });

  return (
    <RecordRow
      icon={REASON_ICONS[complaint.reason]}
      title={t(`orderComplaints.reasonTitles.${complaint.reason}`)}
      accessory={<OrderComplaintStateTag state={complaint.state} />}
      onPress={() => router.navigate(`/order-complaints/${complaint.id}`)}
      testID="order-complaint-row"
    >
      <Typography
        variant="caption"
        color="ink"
      >{`${orderName} · ${formatInstantDate(complaint.created_at)}`}</Typography>
      <Typography variant="caption" numberOfLines={1}>
        {complaint.text}
      </Typography>
      <UnreadTag subjectId={complaint.id} />
    </RecordRow>
  );
});
