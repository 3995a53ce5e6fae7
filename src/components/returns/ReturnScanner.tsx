import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { ChipRow } from "@/src/components/ui/ChipRow";
import { FieldError } from "@/src/components/ui/FieldError";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { useProductCounts, type ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnScan } from "@/src/hooks/returns/use-return-scan";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { ReturnRow } from "@/src/utils/returns/return-counts";
import { describeReturnFigure } from "./describe-return-figure";

type Props = {
  rows: readonly ReturnRow[];
  fields: ReturnFields;
  /** Omit it for a vendor with one point of sale. */
  standName?: string;
  onClose: (lastRowId: string | undefined) => void;
};

export function ReturnScanner({ rows, fields, standName, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const scan = useReturnScan(rows, fields);
  const { lastCopy } = scan;

  return (
    <ScannerModal
      visible
      continuous
      title={[t("returns.scan.title"), standName].filter(Boolean).join(" · ")}
      onScan={scan.countCopy}
      onClose={() => onClose(lastCopy?.row.id)}
    >
      {scan.isCodeUnknown && (
        <Notice
          tone="red"
          text={t("products.unknownBarcode.title")}
          detail={t("returns.scan.notOnForm")}
        />
      )}
      {lastCopy && !scan.isCodeUnknown && (
        <>
          <ScannedRowPanel row={lastCopy.row} fields={fields} onUndo={scan.undoLastCopy} />
          {lastCopy.editions.length > 1 && (
            <>
              <Typography variant="caption">{t("returns.scan.editionHint")}</Typography>
              <ChipRow
                label={t("returns.scan.edition")}
                options={lastCopy.editions.map(({ product }) => ({
                  value: product.id,
                  label: formatDate(product.edition_date, "compact"),
                }))}
                value={lastCopy.row.product_id}
                onChange={scan.changeEdition}
                testID="return-scan-edition"
              />
            </>
          )}
        </>
      )}
    </ScannerModal>
  );
}

type ScannedRowProps = { row: ReturnRow; fields: ReturnFields; onUndo: () => void };

function ScannedRowPanel({ row, fields, onUndo }: ScannedRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const counts = useProductCounts(fields, row.product_id);
  const { count, error, warning } = describeReturnFigure(t, row, counts);
  const quantity = count?.qty ?? 0;
  useAnnouncement(t("common.labelWithCount", { label: row.product.title, count: quantity }));
  return (
    <Panel isCompact testID="return-scanned">
      <ProductLine
        product={row.product}
        detail={formatDate(row.product.edition_date)}
        action={
          <RoundButton
            icon="arrow-undo-outline"
            label={t("returns.scan.undo")}
            variant="well"
            onPress={onUndo}
            testID="return-scan-undo"
          />
        }
      >
        <Typography variant="heading">{t("common.copyCount", { count: quantity })}</Typography>
        <Typography variant="caption">
          {t("returns.unsoldCount", { count: row.expected })}
        </Typography>
      </ProductLine>
      <FieldError message={error} testID="return-scanned-error" />
      {warning ? <Notice tone="amber" text={warning} /> : null}
    </Panel>
  );
}
