import type { ReturnFormItem } from "@dawnstand/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { ChipRow } from "@/src/components/ui/ChipRow";
import { Notice } from "@/src/components/ui/Notice";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import type { ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnScan } from "@/src/hooks/returns/use-return-scan";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useFormatters } from "@/src/hooks/use-formatters";
import { ReturnItemPanel } from "./ReturnItemPanel";

type Props = {
  items: ReturnFormItem[];
  fields: ReturnFields;
  onClose: (scannedProductIds: string[]) => void;
};

export function ReturnScanner({ items, fields, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const scan = useReturnScan(items, fields);
  const { lastCopy } = scan;

  return (
    <ScannerModal
      visible
      continuous
      title={t("returns.scan.title")}
      onScan={scan.countCopy}
      onClose={() => onClose(scan.scannedProductIds)}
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
          <ScannedItemPanel item={lastCopy.item} fields={fields} onUndo={scan.undoLastCopy} />
          {lastCopy.editions.length > 1 && (
            <>
              <Typography variant="caption">{t("returns.scan.editionHint")}</Typography>
              <ChipRow
                label={t("returns.scan.edition")}
                options={lastCopy.editions.map(({ product }) => ({
                  value: product.id,
                  label: formatDate(product.edition_date, "compact"),
                }))}
                value={lastCopy.item.product.id}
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

type ScannedItemProps = { item: ReturnFormItem; fields: ReturnFields; onUndo: () => void };

function ScannedItemPanel({ item, fields, onUndo }: ScannedItemProps) {
  const { t } = useTranslation();
  const quantity =
    useWatch({ control: fields.control, name: `quantities.${item.product.id}` }) ?? 0;
  useAnnouncement(t("common.labelWithCount", { label: item.product.title, count: quantity }));
  return (
    <ReturnItemPanel item={item} quantity={quantity} testID="return-scanned">
      <Typography variant="heading">{t("common.copyCount", { count: quantity })}</Typography>
      <RoundButton
        icon="arrow-undo-outline"
        label={t("returns.scan.undo")}
        variant="well"
        onPress={onUndo}
        testID="return-scan-undo"
      />
    </ReturnItemPanel>
  );
}
