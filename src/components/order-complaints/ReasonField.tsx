import { orderComplaintReasonSchema, type OrderComplaintInput } from "@dawnstand/contract";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { REASON_ICONS } from "./complaint-styles";

type Props = { control: Control<OrderComplaintInput> };

export function ReasonField({ control }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "reason" }).field;
  return (
    <RowGroup title={t("orderComplaints.form.reason")} role="radiogroup">
      {orderComplaintReasonSchema.options.map((reason) => (
        <ChoiceRow
          key={reason}
          icon={REASON_ICONS[reason]}
          title={t(`orderComplaints.reasons.${reason}`)}
          isSelected={reason === value}
          onPress={() => onChange(reason)}
          testID={`order-complaint-reason-${reason}`}
        />
      ))}
    </RowGroup>
  );
}
