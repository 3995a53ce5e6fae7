import type { Product } from "@dawnstand/contract";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/src/components/requests/QueryList";
import { useLiveStock } from "@/src/hooks/stock/use-live-stock";
import { useStockItems } from "@/src/hooks/stock/use-stock-items";
import { createEmptyStock } from "@/src/utils/stock/live-stock";
import { describeEmptyAssortment } from "./describe-empty-assortment";
import { EditionSheet } from "./EditionSheet";
import { StockRow } from "./StockRow";

type Props = { posId: string | undefined; searchText: string };

export function StockList({ posId, searchText }: Props) {
  const { t } = useTranslation();
  const { items, query, isSearching } = useStockItems(posId, searchText);
  const getLiveLevel = useLiveStock(posId);
  const [openProduct, setOpenProduct] = useState<Product>();
  // Undoing a stand's only move takes the edition off its list while the sheet is open.
  const openItem =
    openProduct &&
    (items.find((item) => item.product_id === openProduct.id) ?? {
      ...createEmptyStock(openProduct.id),
      product: openProduct,
    });

  function describeEmptyList() {
    if (isSearching) return describeEmptyAssortment(t, searchText, isSearching);
    if (searchText.trim()) {
      return {
        icon: "search-outline",
        title: t("stock.noMatch.title"),
        message: t("stock.noMatch.message"),
      } as const;
    }
    return {
      icon: "layers-outline",
      title: t("stock.empty.title"),
      message: t("stock.empty.message"),
      action: { label: t("stock.empty.action"), onPress: () => router.navigate("/search") },
    } as const;
  }

  return (
    <>
      <QueryList
        query={query}
        items={items}
        keyExtractor={(item) => item.product_id}
        renderItem={({ item }) => (
          <StockRow product={item.product} level={getLiveLevel(item)} onOpen={setOpenProduct} />
        )}
        empty={describeEmptyList()}
      />
      {openItem && (
        <EditionSheet
          item={openItem}
          level={getLiveLevel(openItem)}
          posId={posId}
          onClose={() => setOpenProduct(undefined)}
        />
      )}
    </>
  );
}
