import type { Money } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = { amount: Money };

export function OverbilledNotice({ amount }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <Notice
      tone="amber"
      text={t("bill.overbilled", { amount: formatAmount(amount) })}
      detail={t("bill.overbilledHint")}
      testID="bill-overbilled"
    />
  );
}
