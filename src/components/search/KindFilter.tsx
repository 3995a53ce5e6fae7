import { productKindSchema, type ProductKind } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow } from "@/src/components/ui/ChipRow";

type Props = { kind: ProductKind | undefined; onChange: (kind: ProductKind | undefined) => void };

export const KindFilter = memo(function KindFilter({ kind, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow<ProductKind | "all">
      label={t("products.kindFilter")}
      options={[
        { value: "all", label: t("common.all") },
        ...productKindSchema.options.map((value) => ({
          value,
          label: t(`products.kinds.${value}`),
        })),
      ]}
      value={kind ?? "all"}
      onChange={(value) => onChange(value === "all" ? undefined : value)}
      testID="search-kind"
    />
  );
});
