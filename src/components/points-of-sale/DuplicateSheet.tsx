import type { PointOfSale } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";

type Props = { duplicate: PointOfSale; onConfirm: () => void; onCancel: () => void };

export function DuplicateSheet({ duplicate: { name, address, closed_at }, ...handlers }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen
      title={t("pointsOfSale.duplicate.title")}
      message={t(`pointsOfSale.duplicate.${closed_at ? "closed" : "open"}`, { name, address })}
      confirmLabel={t("pointsOfSale.duplicate.save")}
      {...handlers}
      testID="pos-duplicate"
    />
  );
}
