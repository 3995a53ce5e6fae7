import type { CalendarDate, Product } from "@dawnstand/contract";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryList } from "@/src/components/requests/QueryList";
import { describeEmptyAssortment } from "@/src/components/stock/describe-empty-assortment";
import { SearchPill } from "@/src/components/ui/SearchPill";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import type { Till } from "@/src/hooks/till/use-till";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFilterText } from "@/src/hooks/use-filter-text";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useGetDailyLogQuery } from "@/src/store/outbox/log-query";
import { chooseTillEditions } from "@/src/utils/till/choose-till-editions";
import { LiveTillTile, TillFiguresProvider } from "./TillFigures";

type Props = { posId: string; date: CalendarDate; onSell: Till["sellCopy"] };

/** Shows one edition of each publication. A search covers every edition. */
export const TillGrid = memo(function TillGrid({ posId, date, onSell }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [searchText, setSearchText] = useState("");
  const filterText = useFilterText(searchText.trim());
  const { items, query } = useAssortment(posId, date);
  const logQuery = useGetDailyLogQuery({ pos_id: posId, date });
  const localProducts = useMemo(() => {
    if (!items) return [];
    return (filterText ? items : chooseTillEditions(items)).map((item) => item.product);
  }, [items, filterText]);
  const { products, isSearching, paging } = useCatalogMatches(localProducts, filterText, date);

  function renderTile({ item: product, index }: { item: Product; index: number }) {
    const gutter = index % columnCount === 0 ? styles.leftCell : styles.rightCell;
    return (
      <View style={[styles.cell, columnCount > 1 && gutter]}>
        <LiveTillTile
          product={product}
          isDaily={items?.find((item) => item.product.id === product.id)?.is_daily ?? false}
          onSell={onSell}
        />
      </View>
    );
  }

  return (
    <TillFiguresProvider posId={posId} date={date} products={products}>
      <QueryList
        query={{ ...query, ...paging }}
        items={products}
        numColumns={columnCount}
        ItemSeparatorComponent={null}
        renderItem={renderTile}
        onRefresh={() => Promise.all([query.refetch(), logQuery.refetch()])}
        header={
          <SearchPill
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("stock.search")}
            testID="till-search"
          />
        }
        empty={describeEmptyAssortment(t, filterText, isSearching)}
      />
    </TillFiguresProvider>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  cell: { flexGrow: 1, paddingBottom: space.sm },
  leftCell: { paddingRight: space.xs },
  rightCell: { paddingLeft: space.xs },
}));
