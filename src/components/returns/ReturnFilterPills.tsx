import type { ReturnFormItem } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import type { ReturnFields } from "@/src/hooks/returns/use-return-fields";
import type { ReturnItemFilter } from "@/src/hooks/returns/use-return-item-filter";
import { getEnteredItems } from "@/src/utils/returns/return-draft";

type Props = { items: ReturnFormItem[]; fields: ReturnFields; filter: ReturnItemFilter };

export function ReturnFilterPills({ items, fields, filter }: Props) {
  const { t } = useTranslation();
  const selectedKind = filter.subset?.kind ?? "all";
  // "invalid" and "scanned" have a pill only while they are selected.
  const kinds = [...new Set(["all", "entered", selectedKind] as const)];

  function selectKind(kind: typeof selectedKind) {
    if (kind === "all") filter.showAll();
    if (kind === "entered") {
      const productIds = getEnteredItems(items, fields.getQuantities()).map(
        (item) => item.product.id,
      );
      filter.showSubset(kind, productIds);
    }
  }

  return (
    <SegmentPills
      label={t("returns.form.filter.label")}
      options={kinds.map((value) => ({ value, label: t(`returns.form.filter.${value}`) }))}
      value={selectedKind}
      onChange={selectKind}
      testID="return-filter"
    />
  );
}
