import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { Panel } from "@/src/components/ui/Panel";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { Typography } from "@/src/components/ui/Typography";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useFormatters } from "@/src/hooks/use-formatters";
import { keptCopiesWrite } from "@/src/store/returns/return-write";
import { type DifferenceLine, getDifferenceValue } from "@/src/utils/returns/return-differences";

type Props = { returnId: string; line: DifferenceLine };

export function ReturnDifferenceRow({ returnId, line }: Props) {
  const { product, qty, submitted_qty, counted_qty, kept_qty } = line;
  const { t } = useTranslation();
  const { formatDate, formatSignedAmount } = useFormatters();
  const write = useOnlineWrite(keptCopiesWrite, `${returnId}/${product.id}`);

  function keepCopies(isKept: boolean) {
    const lines = [{ product_id: product.id, qty: isKept ? -qty : 0 }];
    void write.submit(() => ({ id: returnId, lines }));
  }

  return (
    <Panel isCompact testID="return-difference">
      <ProductLine
        product={product}
        detail={formatDate(product.edition_date)}
        trailing={
          <Typography variant="strong" color={qty < 0 ? "red" : "green"} align="right">
            {formatSignedAmount(getDifferenceValue([line]).coverValue)}
          </Typography>
        }
      >
        <Typography variant="label">
          {t("returns.check.comparison", { submitted: submitted_qty, counted: counted_qty })}
        </Typography>
      </ProductLine>
      {qty < 0 && (
        <SwitchRow
          title={t("returns.check.keep", { count: kept_qty || -qty })}
          subtitle={write.isOffline ? t("common.needsConnection") : t("returns.check.keepHint")}
          value={kept_qty > 0}
          disabled={write.isOffline || write.isSaving}
          onValueChange={keepCopies}
          testID="return-keep"
        />
      )}
      <SaveFailureNotice error={write.failure} onRetry={() => keepCopies(kept_qty === 0)} />
    </Panel>
  );
}
