import { useTranslation } from "react-i18next";
import { ChipRow } from "@/src/components/ui/ChipRow";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

const ALL = "all";

type Props = {
  /** Undefined stands for all of the vendor's points of sale. */
  posId: string | undefined;
  onChange: (posId: string | undefined) => void;
};

/** Filters history, so closed points of sale follow the open ones. Renders nothing for just one. */
export function PointOfSaleFilter({ posId, onChange }: Props) {
  const { t } = useTranslation();
  const { pointsOfSale, openPointsOfSale } = useSelectedPointOfSale();
  if (pointsOfSale.length < 2) return null;

  return (
    <ChipRow
      label={t("stock.scope")}
      options={[
        { value: ALL, label: t("common.all") },
        ...openPointsOfSale.map(({ id, name }) => ({ value: id, label: name })),
        ...pointsOfSale
          .filter(({ closed_at }) => closed_at)
          .map(({ id, name }) => ({ value: id, label: t("pointsOfSale.closedName", { name }) })),
      ]}
      value={posId ?? ALL}
      onChange={(value) => onChange(value === ALL ? undefined : value)}
      testID="point-of-sale-filter"
    />
  );
}
