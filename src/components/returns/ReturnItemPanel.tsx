import { checkReturnQuantity, type ReturnFormItem } from "@dawnstand/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { FieldError } from "@/src/components/ui/FieldError";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  item: ReturnFormItem;
  quantity: number;
  /** Shows or edits `quantity`. */
  children: ReactNode;
  testID: string;
};

export function ReturnItemPanel({ item, quantity, children, testID }: Props) {
  const { product, cap, unsold } = item;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isOverCap = checkReturnQuantity(quantity, cap) !== null;

  return (
    <Panel isCompact testID={testID}>
      <ProductLine product={product} detail={formatDate(product.edition_date)} />
      <View style={styles.row}>
        <View style={styles.stock}>
          <Typography variant="label">{t("returns.unsoldCount", { count: unsold })}</Typography>
          <Typography variant="caption">
            {cap > 0 ? t("returns.form.cap", { cap }) : t("returns.form.noCap")}
          </Typography>
        </View>
        {children}
      </View>
      {isOverCap && (
        <FieldError message={t("returns.form.overCap", { cap })} testID={`${testID}-error`} />
      )}
      {!isOverCap && quantity > unsold && (
        <Notice tone="amber" text={t("returns.form.overStock")} testID={`${testID}-warning`} />
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  stock: { flex: 1, minWidth: "25%" },
}));
