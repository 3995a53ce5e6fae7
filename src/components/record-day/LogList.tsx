import type { DailyLogKey, Product } from "@dawnstand/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryList } from "@/src/components/requests/QueryList";
import { describeEmptyAssortment } from "@/src/components/stock/describe-empty-assortment";
import { Notice } from "@/src/components/ui/Notice";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useLogProducts } from "@/src/hooks/record-day/use-log-products";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { useStockLookup } from "@/src/hooks/stock/use-stock-lookup";
import { useRowReveal, type RevealRequest } from "@/src/hooks/ui/use-row-reveal";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { LogRowCard } from "./LogRowCard";

type Props = {
  logKey: DailyLogKey;
  isReadOnly: boolean;
  searchText: string;
  revealRequest: RevealRequest | undefined;
  /** The controls. They scroll with the rows, which leaves room for the keyboard. */
  children: ReactNode;
};

export function LogList({ logKey, isReadOnly, searchText, revealRequest, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { log, query: logQuery } = useDailyLog(logKey.pos_id, logKey.date);
  const assortment = useLogProducts(logKey, isReadOnly, searchText !== "");
  const { products, isSearching, paging } = useCatalogMatches(
    assortment.products,
    searchText,
    logKey.date,
  );
  const productIds = products.map((product) => product.id);
  const getLevel = useStockLookup(isReadOnly ? undefined : logKey.pos_id, logKey.date, productIds);
  const listQuery = isReadOnly ? logQuery : assortment.query;

  const listRef = useRowReveal<Product>(productIds, searchText ? undefined : revealRequest);
  // A scan changes the search text while the list may be scrolled down.
  useEffect(() => {
    if (searchText) listRef.current?.scrollToTop({ animated: false });
  }, [listRef, searchText]);

  function renderRow({ item: product }: { item: Product }) {
    return (
      <View style={styles.cell}>
        {!searchText && product.id === assortment.firstOtherId && (
          <SectionHeading title={t("dailyLogs.recordDay.otherEditions")} />
        )}
        <LogRowCard
          logKey={logKey}
          product={product}
          row={log.rows.get(product.id)}
          level={getLevel(product.id)}
          isDaily={assortment.itemsById.get(product.id)?.is_daily ?? false}
          isReadOnly={isReadOnly}
        />
      </View>
    );
  }

  return (
    <QueryList
      ref={listRef}
      query={{ ...listQuery, ...paging, error: listQuery.error ?? logQuery.error }}
      items={products}
      renderItem={renderRow}
      hasFields
      onRefresh={() => Promise.all([listQuery.refetch(), logQuery.refetch()])}
      header={
        <>
          {children}
          {!isReadOnly && !log.isLoaded && logQuery.isError && products.length > 0 && (
            <Notice tone="amber" text={t("dailyLogs.recordDay.localFiguresOnly")} />
          )}
        </>
      }
      empty={
        isReadOnly && !searchText
          ? {
              icon: "calendar-outline",
              title: t("dailyLogs.noLog.title"),
              message: t("dailyLogs.noLog.message"),
            }
          : describeEmptyAssortment(t, searchText, isSearching)
      }
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  cell: { gap: space.sm },
}));
