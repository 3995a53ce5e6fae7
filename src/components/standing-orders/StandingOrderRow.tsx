import { addDays, WEEKDAYS, type Product, type StandingOrder } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Icon } from "@/src/components/ui/Icon";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { findConfirmedQuantities, listQuantityKeys } from "@/src/utils/standing-orders/plan-fields";
import { StandingOrderStatus } from "./StandingOrderStatus";

type Props = { posId: string; product: Product; order: StandingOrder | undefined };

export const StandingOrderRow = memo(function StandingOrderRow({ posId, product, order }: Props) {
  const { t } = useTranslation();
  const { formatCount, formatWeekday } = useFormatters();
  const styles = useStyles();
  const tomorrow = addDays(useToday(), 1);
  const confirmedQuantities = order && findConfirmedQuantities(order, tomorrow);
  const quantities = confirmedQuantities ?? order?.usual_quantities;
  const hasWeekdays = order !== undefined && listQuantityKeys(order).length > 1;

  function describeSupply(): string {
    if (!quantities || WEEKDAYS.every((weekday) => quantities[weekday] === 0)) {
      return t("standingOrders.notReceived");
    }
    const source = t(`standingOrders.sources.${confirmedQuantities ? "confirmed" : "usual"}`);
    if (hasWeekdays) return source;
    return `${t("standingOrders.copiesOfEach", { copies: quantities.mon })} · ${source}`;
  }

  return (
    <Panel
      isCompact
      onPress={() => router.navigate(`/standing-orders/${product.id}?pos_id=${posId}`)}
      testID="standing-order-row"
    >
      <View style={styles.heading}>
        <CoverTile title={product.title} coverUrl={product.cover_url} />
        <View style={styles.texts}>
          <Typography variant="strong">{product.title}</Typography>
          <Typography variant="caption">{describeSupply()}</Typography>
        </View>
        <Icon name="chevron-forward" color="softInk" />
      </View>
      {quantities && hasWeekdays && (
        <View style={styles.week} testID="standing-order-week">
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.day}>
              <Typography variant="caption">{formatWeekday(weekday, "short")}</Typography>
              <Typography variant="strong">{formatCount(quantities[weekday])}</Typography>
            </View>
          ))}
        </View>
      )}
      {order && <StandingOrderStatus order={order} />}
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  week: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  day: { flexGrow: 1, minWidth: "12%", alignItems: "center" },
}));
