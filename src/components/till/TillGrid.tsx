import type { DailyLogKey, Product } from "@dawnstand/contract";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { QueryList } from "@/src/components/requests/QueryList";
import { describeEmptyAssortment } from "@/src/components/stock/describe-empty-assortment";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { useEditionSnapshots } from "@/src/hooks/stock/use-edition-snapshots";
import type { Till } from "@/src/hooks/till/use-till";
import { useTillProducts } from "@/src/hooks/till/use-till-products";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { dailyLogsApi } from "@/src/store/outbox/log-query";
import { TillTile } from "./TillTile";

type Props = { logKey: DailyLogKey; onSell: Till["sellProduct"] };

/** Shows one edition of each publication. A search covers every edition. */
export const TillGrid = memo(function TillGrid({ logKey, onSell }: Props) {
  const { pos_id: posId, date } = logKey;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [searchText, setSearchText] = useState("");
  const filterText = searchText.trim();
  const { items, products, qualifiers, isSearching, query } = useTillProducts(
    posId,
    date,
    filterText,
  );
  const logQuery = dailyLogsApi.endpoints.getDailyLog.useQuerySubscription(logKey);
  const productIds = products.map((product) => product.id);
  const snapshotsById = useEditionSnapshots(posId, date, productIds);

  const sellAndClearSearch = useCallback(
    (product: Product) => {
      setSearchText("");
      Keyboard.dismiss();
      return onSell(product);
    },
    [onSell],
  );

  function describeEdition({ id, edition, edition_date }: Product): string {
    const [number, day] = [t("common.edition", { edition }), formatDate(edition_date)];
    if (filterText || qualifiers.has(id)) return `${number} · ${day}`;
    return items?.find((item) => item.product.id === id)?.is_daily ? day : number;
  }

  function renderTile({ item: product, index }: { item: Product; index: number }) {
    const gutter = index % columnCount === 0 ? styles.leftCell : styles.rightCell;
    return (
      <View style={[styles.cell, columnCount > 1 && gutter]}>
        <TillTile
          logKey={logKey}
          product={product}
          snapshot={snapshotsById.get(product.id)}
          edition={describeEdition(product)}
          qualifier={qualifiers.get(product.id)}
          onSell={sellAndClearSearch}
        />
      </View>
    );
  }

  return (
    <QueryList
      query={query}
      items={products}
      numColumns={columnCount}
      ItemSeparatorComponent={null}
      renderItem={renderTile}
      onRefresh={() => Promise.all([query.refetch(), logQuery.refetch()])}
      header={
        <FilterPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("stock.search")}
          testID="till-search"
        />
      }
      empty={describeEmptyAssortment(t, filterText, isSearching)}
    />
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  cell: { flexGrow: 1, paddingBottom: space.sm },
  leftCell: { paddingRight: space.xs },
  rightCell: { paddingLeft: space.xs },
}));
