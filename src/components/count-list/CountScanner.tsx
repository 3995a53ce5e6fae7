import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { Notice } from "@/src/components/ui/Notice";
import { useToday } from "@/src/hooks/use-clock";
import { type CountItem, findScannedItems } from "@/src/utils/count-list/count-items";

type Props = { items: readonly CountItem[]; onFind: (rowId: string) => void; onClose: () => void };

/** Stays open until it reads the code of one of `items`. */
export function CountScanner({ items, onFind, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function findRow(barcode: string): boolean {
    const [item] = findScannedItems(items, barcode, today);
    setIsCodeUnknown(!item);
    if (!item) return false;
    onFind(item.id);
    onClose();
    return true;
  }

  return (
    <ScannerModal visible continuous title={t("countList.scan")} onScan={findRow} onClose={onClose}>
      {isCodeUnknown && (
        <Notice
          tone="red"
          text={t("products.unknownBarcode.title")}
          detail={t("countList.notListed")}
        />
      )}
    </ScannerModal>
  );
}
