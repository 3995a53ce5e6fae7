import type { Product } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { EditionGroup } from "@/src/utils/products/group-editions";
import { SearchResultRow } from "./SearchResultRow";

type Props = {
  editions: EditionGroup;
  copiesLeft: ReadonlyMap<string, number>;
  onAdd: (product: Product) => Promise<void>;
};

export function PublicationCard({ editions, copiesLeft, onAdd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ publication_id: id, title }] = editions;

  return (
    <RowGroup testID="publication-card">
      {editions.map((product, index) => (
        // The index as key lets a recycled card keep its views.
        <View key={index} style={styles.edition}>
          <SearchResultRow
            product={product}
            copiesLeft={copiesLeft.get(product.id)}
            onAdd={onAdd}
          />
        </View>
      ))}
      {id !== undefined && (
        <Touchable
          aria-label={t("products.allEditionsOf", { title })}
          onPress={() => router.navigate({ pathname: "/publication/[id]", params: { id, title } })}
          style={styles.link}
          testID="publication-editions"
        >
          <Typography variant="label" color="accent">
            {t("products.allEditions")}
          </Typography>
          <Icon name="chevron-forward" color="accent" size="small" />
        </Touchable>
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  edition: { padding: space.md },
  link: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
}));
