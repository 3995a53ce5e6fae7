import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PointOfSaleFilter } from "@/src/components/points-of-sale/PointOfSaleFilter";
import { StockList } from "@/src/components/stock/StockList";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

export default function StockScreen() {
  const { t } = useTranslation();
  const { pointOfSale } = useSelectedPointOfSale();
  const [posId, setPosId] = useState(pointOfSale?.id);
  const [searchText, setSearchText] = useState("");

  return (
    <ScreenFrame title={t("stock.title")}>
      <ScreenControls>
        <FilterPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("stock.search")}
          testID="stock-search"
        />
        <PointOfSaleFilter posId={posId} onChange={setPosId} />
      </ScreenControls>
      <StockList key={posId} posId={posId} searchText={searchText} />
    </ScreenFrame>
  );
}
