import {
  countCopiesById,
  countDaysBetween,
  type CalendarDate,
  type Product,
  type RouteStop,
} from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardEdge } from "@/src/components/ui/CardEdge";
import { Icon } from "@/src/components/ui/Icon";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

const DAYS_PER_WEEK = 7;

type Props = { stop: RouteStop; products: readonly Product[] };

export function StopDetails({ stop, products }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { delivered, subscriber, recent_complaint_date: complaintDate } = stop;
  const textColor = delivered ? "softInk" : "ink";

  const productLabels = [...countCopiesById(stop.product_ids)].map(([productId, count]) => {
    const title = products.find((product) => product.id === productId)?.title ?? "";
    return count === 1 ? title : t("route.stop.productCopies", { count, title });
  });

  function describeMissedDay(date: CalendarDate): string {
    const ageInDays = countDaysBetween(date, stop.date);
    if (ageInDays === 0) return t("route.stop.missedToday");
    // A weekday alone identifies a date only within the past week.
    const style = ageInDays > 0 && ageInDays < DAYS_PER_WEEK ? "weekday" : "short";
    return t("route.stop.missed", { day: formatDate(date, style) });
  }

  return (
    <View accessible style={styles.details}>
      <Typography variant="strong" color={textColor}>
        {subscriber.address}
      </Typography>
      <Typography variant="caption" numberOfLines={2}>
        {subscriber.name}
      </Typography>
      <Typography variant="caption" color={textColor}>
        {productLabels.join(", ")}
      </Typography>
      {subscriber.note ? (
        <View style={styles.noteLine}>
          <Icon name="key-outline" size="small" color={delivered ? "softInk" : "amber"} />
          <Typography variant="label" color={delivered ? "softInk" : "amber"} style={styles.note}>
            {subscriber.note}
          </Typography>
        </View>
      ) : null}
      {complaintDate && (
        <CardEdge side="left">
          <ToneTag tone="red" label={describeMissedDay(complaintDate)} testID="stop-flag" />
        </CardEdge>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  details: { flex: 1, justifyContent: "center", gap: space.xxs, paddingVertical: space.lg },
  noteLine: { flexDirection: "row", gap: space.xs },
  note: { flex: 1 },
}));
