import {
  getUnitPrice,
  type OrderErrorCode,
  type OrderLine,
  type OrderState,
} from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import {
  getDeliveredQuantity,
  getListedQuantity,
  getShortQuantity,
  type LineQuantities,
} from "@/src/utils/orders/delivered-quantities";

type Props = {
  line: LineQuantities & Pick<OrderLine, "product" | "unit_price" | "note">;
  state: OrderState;
  errorCode?: OrderErrorCode;
};

export const OrderLineRow = memo(function OrderLineRow({ line, state, errorCode }: Props) {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const styles = useStyles();
  const deliveredCount = getDeliveredQuantity(line, state);
  const shortCount = getShortQuantity(line, state);
  const extraCount = (deliveredCount ?? 0) - line.qty;
  const listedCount = getListedQuantity(line);
  const countedQty = line.counted_qty ?? listedCount;
  const isDelivered = state === "delivered";

  return (
    <Panel isCompact testID="order-line">
      <ProductLine
        product={{ ...line.product, price: getUnitPrice(line) }}
        detail={formatDate(line.product.edition_date)}
        trailing={
          <View style={styles.quantities}>
            <Typography variant="strong" align="right">
              {deliveredCount === null
                ? `× ${formatCount(line.qty)}`
                : t("orders.deliveredOfOrdered", { delivered: deliveredCount, ordered: line.qty })}
            </Typography>
            {shortCount > 0 && (
              <ToneTag tone="red" label={t("orders.short", { count: shortCount })} />
            )}
            {extraCount > 0 && (
              <ToneTag tone="blue" label={t("orders.extra", { count: extraCount })} />
            )}
          </View>
        }
      />
      {countedQty !== listedCount && (
        <Typography variant="caption" testID="order-line-difference">
          {t("checkIn.difference", { counted: countedQty, listed: listedCount })}
        </Typography>
      )}
      {line.note ? (
        <Notice
          tone={isDelivered ? "amber" : "grey"}
          icon={isDelivered ? "bookmark" : "bookmark-outline"}
          text={
            isDelivered && deliveredCount !== 0
              ? t("orders.detail.setAside", { note: line.note })
              : line.note
          }
          testID="order-line-note"
        />
      ) : null}
      <ErrorCodeNotice code={errorCode} testID="order-line-error" />
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  quantities: { alignItems: "flex-end", gap: space.xxs },
}));
