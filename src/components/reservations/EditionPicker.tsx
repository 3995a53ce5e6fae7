import type { Product } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { QueryList } from "@/src/components/requests/QueryList";
import { describeEmptyAssortment } from "@/src/components/stock/describe-empty-assortment";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { Icon } from "@/src/components/ui/Icon";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useTillProducts } from "@/src/hooks/till/use-till-products";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = { posId: string; onPick: (product: Product) => void };

export function EditionPicker({ posId, onPick }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const filterText = searchText.trim();
  const { products, qualifiers, isSearching, query } = useTillProducts(
    posId,
    useToday(),
    filterText,
  );

  return (
    <QueryList
      query={query}
      items={products}
      header={
        <FilterPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("reservations.form.search")}
          testID="reservation-title-search"
        />
      }
      renderItem={({ item }) => (
        <Panel isCompact onPress={() => onPick(item)} testID="reservation-edition">
          <ProductLine
            product={item}
            detail={formatDate(item.edition_date)}
            action={<Icon name="chevron-forward" color="softInk" />}
          >
            {qualifiers.has(item.id) && (
              <Typography variant="caption">{qualifiers.get(item.id)}</Typography>
            )}
          </ProductLine>
        </Panel>
      )}
      empty={describeEmptyAssortment(t, filterText, isSearching)}
    />
  );
}
