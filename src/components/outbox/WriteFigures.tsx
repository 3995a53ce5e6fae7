import type { Product } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Typography } from "@/src/components/ui/Typography";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { OutboxWrite } from "@/src/store/outbox/kinds";
import type { AdjustmentWrite } from "@/src/store/outbox/kinds/adjustment";
import type { CheckInWrite } from "@/src/store/outbox/kinds/check-in";
import type { DeliveryWrite } from "@/src/store/outbox/kinds/delivery";
import { describeSaveRow } from "./describe-save-row";

type Props = { write: OutboxWrite };

/** Shows every figure of a write, so that the vendor can pass them on to the distributor. */
export function WriteFigures({ write }: Props) {
  const { t } = useTranslation();
  switch (write.kind) {
    case "delivery":
      return <DeliveryFigures write={write} />;
    case "adjustment":
      return <AdjustmentFigures write={write} />;
    case "check-in":
      return <CheckInFigures write={write} />;
    case "reservation":
    case "collection":
    case "release":
    case "hold-undo": {
      const { product, kind, qty, customer } = write;
      return (
        <ProductFigures
          product={product}
          figures={t(`reservations.writes.${kind}`, { qty, customer })}
        />
      );
    }
    case "sale": {
      const key = write.qty < 0 ? "outbox.figures.saleUndone" : "outbox.figures.sold";
      return (
        <ProductFigures product={write.product} figures={t(key, { count: Math.abs(write.qty) })} />
      );
    }
    case "save":
      return write.rows.map((row) => (
        <ProductFigures
          key={row.product.id}
          product={row.product}
          figures={describeSaveRow(t, row)}
        />
      ));
  }
}

function ProductFigures({ product, figures }: { product: Product; figures: string }) {
  return (
    <ProductLine product={product}>
      <Typography variant="strong" color="accent" testID="not-sent-figures">
        {figures}
      </Typography>
    </ProductLine>
  );
}

function AdjustmentFigures({ write: { product, adjustment } }: { write: AdjustmentWrite }) {
  const { t } = useTranslation();
  const getName = usePointOfSaleNames();
  const parts = [
    t(`adjustments.titles.${adjustment.reason}`, { name: getName(adjustment.to_pos_id) ?? "" }),
    t("common.copyCount", { count: adjustment.qty }),
    adjustment.undone_at && t("adjustments.undone"),
  ];
  return <ProductFigures product={product} figures={parts.filter(Boolean).join(" · ")} />;
}

/** A delivery can have 1,500 lines, so only those that differ are listed. */
function CheckInFigures({ write }: { write: CheckInWrite }) {
  const { t } = useTranslation();
  const differingLines = write.lines.filter((line) => line.counted_qty !== line.expected_qty);
  const count = write.lines.length - differingLines.length;
  return (
    <>
      <Typography variant="strong">
        {t("checkIn.matchingLines", { number: write.orderNumber, count })}
      </Typography>
      {differingLines.map(({ key, product, counted_qty, expected_qty }) => (
        <ProductFigures
          key={key}
          product={product}
          figures={t("checkIn.countedOf", { counted: counted_qty, expected: expected_qty })}
        />
      ))}
    </>
  );
}

function DeliveryFigures({ write }: { write: DeliveryWrite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stop, products, delivered, reason, note } = write;
  const productIds = (delivered && write.productIds) || stop.product_ids;
  const outcomes = [
    t(delivered ? "outbox.figures.marked" : "outbox.figures.unmarked"),
    reason && t(`route.reasons.${reason}`),
    note,
  ];
  const titles = products.flatMap(({ id, title }) => {
    const copyCount = productIds.filter((productId) => productId === id).length;
    return copyCount > 0 ? `${copyCount} × ${title}` : [];
  });

  return (
    <View style={styles.row}>
      <IconDisc icon="bicycle-outline" />
      <View style={styles.texts}>
        <Typography variant="strong">{stop.subscriber.address}</Typography>
        <Typography variant="caption">{stop.subscriber.name}</Typography>
        <Typography variant="caption">{titles.join(", ")}</Typography>
        <Typography variant="strong" color="accent" testID="not-sent-figures">
          {outcomes.filter(Boolean).join(" · ")}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
}));
