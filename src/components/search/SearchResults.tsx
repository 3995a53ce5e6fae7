import type { Product } from "@dawnstand/contract";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { ProductFilter } from "@/src/api/products";
import { QueryList } from "@/src/components/requests/QueryList";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { Notice } from "@/src/components/ui/Notice";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useProductSearch } from "@/src/hooks/search/use-product-search";
import { useRecentSearches } from "@/src/hooks/search/use-recent-searches";
import { useCopiesLeft } from "@/src/hooks/stock/use-copies-left";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { RecentSearches } from "./RecentSearches";
import { SearchResultRow } from "./SearchResultRow";

// The unfiltered catalog would start with the furthest future editions.
const DEFAULT_FILTER: ProductFilter = { kind: "current" };

type Props = {
  filter: ProductFilter;
  empty: EmptyViewProps;
  onSelectRecent: (text: string) => void;
};

export function SearchResults({ filter, empty, onSelectRecent }: Props) {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const openCart = useOpenScreen("cart");
  const { addSearch } = useRecentSearches();
  const isBlank = !filter.q && !filter.barcode && !filter.kind;
  const { query, products } = useProductSearch(isBlank ? DEFAULT_FILTER : filter);
  const copiesLeft = useCopiesLeft(useMemo(() => products.map(({ id }) => id), [products]));

  const addProduct = useCallback(
    async (product: Product) => {
      addSearch(filter.q);
      Keyboard.dismiss();
      if (await addToCart({ mode: "increment", lines: [{ product, qty: 1 }] })) openCart();
    },
    [addSearch, addToCart, filter.q, openCart],
  );

  function renderHeader() {
    if (filter.barcode && products.length > 1) {
      return <Notice tone="blue" icon="barcode-outline" text={t("products.sharedBarcode")} />;
    }
    if (!isBlank) return null;
    return (
      <>
        <RecentSearches onSelect={onSelectRecent} />
        {products.length > 0 && <SectionHeading title={t("products.onSaleNow")} />}
      </>
    );
  }

  return (
    <QueryList
      // A new search starts at the top of the list.
      key={JSON.stringify(filter)}
      query={query}
      items={products}
      header={renderHeader()}
      empty={empty}
      renderItem={({ item }) => (
        <SearchResultRow product={item} copiesLeft={copiesLeft.get(item.id)} onAdd={addProduct} />
      )}
      keyboardDismissMode="on-drag"
      testID="search-results"
    />
  );
}
