import type { ReturnFormItem } from "@dawnstand/contract";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { QuantityField } from "@/src/components/quantities/QuantityField";
import type { ReturnFields } from "@/src/hooks/returns/use-return-fields";
import { ReturnItemPanel } from "./ReturnItemPanel";

type Props = { item: ReturnFormItem; fields: ReturnFields };

export const ReturnQuantityRow = memo(function ReturnQuantityRow({ item, fields }: Props) {
  const { t } = useTranslation();
  const { id, title, edition } = item.product;
  const quantity = useWatch({ control: fields.control, name: `quantities.${id}` }) ?? 0;

  // The cap is not the stepper's `max`: a quantity above it must stay, with its error, until fixed.
  return (
    <ReturnItemPanel item={item} quantity={quantity} testID="return-item">
      <QuantityField
        formId={fields.formId}
        fieldId={id}
        label={t("returns.form.quantity", { title, edition: t("common.edition", { edition }) })}
        value={quantity}
        onChange={(value) => fields.setQuantity(id, value)}
        testID="return-quantity"
      />
    </ReturnItemPanel>
  );
});
