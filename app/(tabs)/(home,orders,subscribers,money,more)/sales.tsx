import { SALES_DAY_COUNTS, type SalesDayCount } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PointOfSaleFilter } from "@/src/components/points-of-sale/PointOfSaleFilter";
import { SalesReport } from "@/src/components/sales/SalesReport";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

export default function SalesScreen() {
  const { t } = useTranslation();
  const { pointOfSale } = useSelectedPointOfSale();
  const [posId, setPosId] = useState(pointOfSale?.id);
  const [dayCount, setDayCount] = useState<SalesDayCount>(SALES_DAY_COUNTS[0]);

  return (
    <ScreenFrame title={t("sales.title")}>
      <ScreenControls>
        <SegmentPills
          label={t("sales.period")}
          options={SALES_DAY_COUNTS.map((count) => ({
            value: count,
            label: t("common.time.days", { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
          testID="sales-period"
        />
        <PointOfSaleFilter posId={posId} onChange={setPosId} />
      </ScreenControls>
      <SalesReport posId={posId} dayCount={dayCount} />
    </ScreenFrame>
  );
}
