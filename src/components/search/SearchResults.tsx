import { parseBarcode, type ProductKind } from "@dawnstand/contract";
import { memo, useMemo } from "react";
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
  search: { text: string; isScanned: boolean };
  kind: ProductKind | undefined;
  onSelectRecent: (text: string) => void;
  onScan: () => void;
  onShowAllKinds: () => void;
};

/** Memoised, so that a keystroke renders no result until `search` follows it. */
export const SearchResults = memo(function SearchResults(props: Props) {
  const { search, kind, onSelectRecent, onScan, onShowAllKinds } = props;
  const { t } = useTranslation();
  const filter: ProductFilter = {
    ...(search.isScanned ? { barcode: search.text } : { q: search.text.trim() || undefined }),
    kind,
  };
  const addProduct = useAddProduct(filter.q);
  const isBlank = !filter.q && !filter.barcode && !kind;
  const { query, products, copiesLeft } = useProductSearch({
    ...filter,
    kind: isBlank ? "current" : kind,
    editions: "featured",
  });
  const groups = useMemo(() => groupEditions(products), [products]);

  function getEmptyView(): EmptyViewProps {
    if (kind) {
      return {
        icon: "funnel-outline",
        title: t("products.noMatch.title"),
        message: t("products.noMatch.kindMessage"),
        action: { label: t("products.noMatch.showAllKinds"), onPress: onShowAllKinds },
      };
    }
    if (parseBarcode(search.text)) {
      return {
        icon: "barcode-outline",
        title: t("products.unknownBarcode.title"),
        message: t("products.unknownBarcode.message", { barcode: search.text }),
        action: { label: t("products.unknownBarcode.action"), onPress: onScan },
      };
    }
    return {
      icon: "search-outline",
      title: t("products.noMatch.title"),
      message: t("products.noMatch.message"),
      action: { label: t("products.scan"), onPress: onScan },
    };
  }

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
      empty={getEmptyView()}
      renderItem={({ item }) => (
        <PublicationCard editions={item} copiesLeft={copiesLeft} onAdd={addProduct} />
      )}
      keyboardDismissMode="on-drag"
      testID="search-results"
    />
  );
});
