import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CartButton } from "@/src/components/cart/CartButton";
import { QueryList } from "@/src/components/requests/QueryList";
import { SearchResultRow } from "@/src/components/search/SearchResultRow";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { Panel } from "@/src/components/ui/Panel";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useAddProduct } from "@/src/hooks/search/use-add-product";
import { useProductSearch } from "@/src/hooks/search/use-product-search";
import { useToday } from "@/src/hooks/use-clock";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { listSectionStarts } from "@/src/utils/products/publication-editions";

export default function PublicationScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, title } = useLocalSearchParams<{ id: string; title?: string }>();
  const { query, products, copiesLeft } = useProductSearch({ publication_id: id });
  const sectionStarts = listSectionStarts(products, useToday());
  const addProduct = useAddProduct(title);
  const openSearch = useOpenScreen("search");

  return (
    <ScreenFrame
      title={t("products.allEditions")}
      subtitle={products[0]?.title ?? title}
      actions={<CartButton />}
      testID="publication-screen"
    >
      <QueryList
        query={query}
        items={products}
        empty={{
          icon: "newspaper-outline",
          title: t("products.noMatch.title"),
          message: t("products.noEditions"),
          action: { label: t("products.title"), onPress: openSearch },
        }}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {sectionStarts[index] && (
              <GroupTitle title={t(`products.sections.${sectionStarts[index]}`)} />
            )}
            <Panel isCompact>
              <SearchResultRow
                product={item}
                copiesLeft={copiesLeft.get(item.id)}
                onAdd={addProduct}
              />
            </Panel>
          </View>
        )}
        testID="publication-list"
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ space }) => ({ row: { gap: space.sm } }));
