import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenControls } from "@/src/components/ScreenControls";
import { ScreenFrame } from "@/src/components/ScreenFrame";
import { SearchPill } from "@/src/components/SearchPill";
import { PointOfSaleFilter } from "@/src/components/points-of-sale/PointOfSaleFilter";
import { StockList } from "@/src/components/stock/StockList";
import { useFilterText } from "@/src/hooks/use-filter-text";
import { useSelectedPointOfSale } from "@/src/hooks/use-selected-point-of-sale";

export default function StockScreen() {
  const { t } = useTranslation();
  const { pointOfSale } = useSelectedPointOfSale();
  const [posId, setPosId] = useState(pointOfSale?.id);
  const [searchText, setSearchText] = useState("");
  const filterText = useFilterText(searchText);

  return (
    <ScreenFrame title={t("stock.title")}>
      <ScreenControls>
        <SearchPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("stock.search")}
          testID="stock-search"
        />
        <PointOfSaleFilter posId={posId} onChange={setPosId} />
      </ScreenControls>
      <StockList key={posId} posId={posId} searchText={filterText} />
    </ScreenFrame>
  );
}
