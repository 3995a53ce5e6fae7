import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { StockCountForm } from "./StockCountForm";

type Props = {
  title: string;
  /** The copies that would be left had none been sold at the counter that day. */
  availableCount: number;
  onCount: (soldCount: number) => void;
};

/** Opens a sheet that derives a day's counter sales from the copies left. */
export function StockCountButton({ title, availableCount, onCount }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function submitCount(soldCount: number) {
    setIsOpen(false);
    onCount(soldCount);
  }

  return (
    <>
      <RoundButton
        icon="calculator-outline"
        variant="well"
        label={t("stock.count.open", { title })}
        disabled={availableCount < 0}
        onPress={() => setIsOpen(true)}
        testID="stock-count-open"
      />
      {isOpen && (
        <BottomSheet isOpen title={title} onClose={() => setIsOpen(false)}>
          <StockCountForm availableCount={availableCount} onSubmit={submitCount} />
        </BottomSheet>
      )}
    </>
  );
}
