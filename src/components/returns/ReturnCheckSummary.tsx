import type { VendorReturn } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { getDifferenceValue, listDifferenceLines } from "@/src/utils/returns/return-differences";

type Props = { vendorReturn: VendorReturn };

/** Both parties' counts and the back office's note. Renders nothing when there is neither. */
export function ReturnCheckSummary({ vendorReturn }: Props) {
  const { submitted_copy_count, copy_count, check_note } = vendorReturn;
  const { t } = useTranslation();
  const { formatSignedAmount } = useFormatters();
  const lines = listDifferenceLines(vendorReturn);
  if (submitted_copy_count === null || (lines.length === 0 && !check_note)) return null;

  const { coverValue, cost } = getDifferenceValue(lines);
  const values = [
    t("returns.coverValue", { amount: formatSignedAmount(coverValue) }),
    cost
      ? t("returns.check.cost", { amount: formatSignedAmount(cost) })
      : t("returns.check.noCost"),
  ];
  return (
    <Panel testID="return-check">
      <Typography variant="heading">
        {t("returns.check.comparison", { submitted: submitted_copy_count, counted: copy_count })}
      </Typography>
      {lines.length > 0 && <Typography color="softInk">{values.join("\n")}</Typography>}
      {check_note ? (
        <Notice
          tone="amber"
          icon="chatbox-outline"
          text={t("returns.check.note")}
          detail={check_note}
        />
      ) : null}
    </Panel>
  );
}
