import { getMonth, SALES_DAY_COUNTS, type SalesDayCount } from "@dawnstand/contract";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { PointOfSaleFilter } from "@/src/components/points-of-sale/PointOfSaleFilter";
import { EarningsReport } from "@/src/components/sales/EarningsReport";
import { MonthStepper } from "@/src/components/sales/MonthStepper";
import { SalesReport } from "@/src/components/sales/SalesReport";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";

type Period = SalesDayCount | "month";

export default function SalesScreen() {
  const { t } = useTranslation();
  const { pointOfSale } = useSelectedPointOfSale();
  const [posId, setPosId] = useState(pointOfSale?.id);
  const [period, setPeriod] = useState<Period>(SALES_DAY_COUNTS[0]);
  const [month, setMonth] = useState(getMonth(useToday()));
  // Paints the month's name before its figures.
  const reportMonth = useDeferredValue(month);

  return (
    <ScreenFrame title={t("sales.title")}>
      <ScreenControls>
        <SegmentPills<Period>
          label={t("sales.period")}
          options={[
            ...SALES_DAY_COUNTS.map((count) => ({
              value: count,
              label: t("common.time.days", { count }),
            })),
            { value: "month", label: t("earnings.title") },
          ]}
          value={period}
          onChange={setPeriod}
          testID="sales-period"
        />
        <PointOfSaleFilter posId={posId} onChange={setPosId} />
        {period === "month" && <MonthStepper month={month} onChange={setMonth} />}
      </ScreenControls>
      {period === "month" ? (
        <EarningsReport posId={posId} month={reportMonth} />
      ) : (
        <SalesReport posId={posId} dayCount={period} />
      )}
    </ScreenFrame>
  );
}
