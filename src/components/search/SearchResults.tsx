import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ProductFilter } from "@/src/api/products";
import { QueryList } from "@/src/components/requests/QueryList";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { useAddProduct } from "@/src/hooks/search/use-add-product";
import { useProductSearch } from "@/src/hooks/search/use-product-search";
import { groupEditions } from "@/src/utils/products/group-editions";
import { PublicationCard } from "./PublicationCard";
import { RecentSearches } from "./RecentSearches";

type Props = {
  filter: ProductFilter;
  empty: EmptyViewProps;
  onSelectRecent: (text: string) => void;
};

export function SearchResults({ filter, empty, onSelectRecent }: Props) {
  const { t } = useTranslation();
  const addProduct = useAddProduct(filter.q);
  const isBlank = !filter.q && !filter.barcode && !filter.kind;
  const kind = isBlank ? "current" : filter.kind;
  const { query, products, copiesLeft } = useProductSearch({
    ...filter,
    kind,
    editions: "featured",
  });
  const groups = useMemo(() => groupEditions(products), [products]);

  function renderHeader() {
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
      items={groups}
      keyExtractor={([edition]) => edition.id}
      header={renderHeader()}
      empty={empty}
      renderItem={({ item }) => (
        <PublicationCard editions={item} copiesLeft={copiesLeft} onAdd={addProduct} />
      )}
      keyboardDismissMode="on-drag"
      testID="search-results"
    />
  );
}
