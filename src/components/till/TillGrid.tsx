import { type DailyLogKey, type Product } from "@dawnstand/contract";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryList } from "@/src/components/QueryList";
import { SearchPill } from "@/src/components/SearchPill";
import { useCatalogMatches } from "@/src/hooks/use-catalog-matches";
import { useIsLargeText } from "@/src/hooks/use-font-scale";
import { useStockLookup } from "@/src/hooks/use-stock-lookup";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { Till } from "@/src/hooks/use-till";
import type { LiveLog } from "@/src/store/outbox/log-overlay";
import { describeEmptyAssortment } from "@/src/utils/describe-empty-assortment";
import { TillTile } from "./TillTile";

type Props = { logKey: DailyLogKey; till: Till; log: LiveLog; onRefresh: () => unknown };

/** Shows one edition of each publication. A search covers every edition. */
export function TillGrid({ logKey, till, log, onRefresh }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [searchText, setSearchText] = useState("");
  const items = searchText.trim() ? till.items : till.tiles;
  const localProducts = useMemo(() => items?.map((item) => item.product) ?? [], [items]);
  const { products, isSearching, paging } = useCatalogMatches(
    localProducts,
    searchText,
    logKey.date,
  );
  const getLevel = useStockLookup(
    logKey.pos_id,
    logKey.date,
    products.map((product) => product.id),
  );

  function renderTile({ item: product, index }: { item: Product; index: number }) {
    const level = getLevel(product.id);
    const gutter = index % columnCount === 0 ? styles.leftCell : styles.rightCell;
    return (
      <View style={[styles.cell, columnCount > 1 && gutter]}>
        <TillTile
          product={product}
          soldCount={log.rows.get(product.id)?.counter_sold ?? 0}
          receivedCount={level?.received ?? 0}
          copiesLeft={level?.on_hand ?? 0}
          isDaily={items?.find((item) => item.product.id === product.id)?.is_daily ?? false}
          onSell={till.sellCopies}
        />
      </View>
    );
  }

  return (
    <QueryList
      query={{ ...till.query, ...paging }}
      items={products}
      numColumns={columnCount}
      ItemSeparatorComponent={null}
      renderItem={renderTile}
      onRefresh={onRefresh}
      header={
        <SearchPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("stock.search")}
          testID="till-search"
        />
      }
      empty={describeEmptyAssortment(t, searchText, isSearching)}
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  cell: { flexGrow: 1, paddingBottom: space.sm },
  leftCell: { paddingRight: space.xs },
  rightCell: { paddingLeft: space.xs },
}));
