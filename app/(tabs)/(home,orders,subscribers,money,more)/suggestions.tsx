import { countDaysBetween, sumQuantities, type Suggestion } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetSuggestionsQuery } from "@/src/api/suggestions";
import { CartButton } from "@/src/components/cart/CartButton";
import { getNoPointOfSaleProps } from "@/src/components/points-of-sale/NoPointOfSale";
import { QueryList } from "@/src/components/requests/QueryList";
import { SuggestionRow } from "@/src/components/suggestions/SuggestionRow";
import { SupplyChanges } from "@/src/components/suggestions/SupplyChanges";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { Typography } from "@/src/components/ui/Typography";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";

const RANGES = ["tomorrow", "week", "all"] as const;
const RANGE_DAY_COUNTS = { tomorrow: 1, week: 7, all: Infinity };
type Range = (typeof RANGES)[number];

export default function SuggestionsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const addToCart = useAddToCart();
  const { pointOfSale, query: pointsOfSaleQuery } = useSelectedPointOfSale();
  const query = useGetSuggestionsQuery(pointOfSale ? { pos_id: pointOfSale.id } : skipToken);
  const [selectedRange, setSelectedRange] = useState<Range>();

  const listSuggestions = (range: Range): Suggestion[] =>
    (query.currentData?.items ?? []).filter(
      ({ product }) => countDaysBetween(today, product.edition_date) <= RANGE_DAY_COUNTS[range],
    );
  const ranges = RANGES.filter((range) => listSuggestions(range).length > 0);
  const range = ranges.find((candidate) => candidate === selectedRange) ?? ranges[0];
  const suggestions = range ? listSuggestions(range) : [];
  const supplyChanges = query.currentData?.supply_changes ?? [];

  async function fillCart() {
    const isAdded = await addToCart({
      mode: "minimum",
      posId: pointOfSale?.id,
      lines: suggestions,
    });
    if (isAdded) router.navigate("/cart");
  }

  const header = (
    <>
      {supplyChanges.length > 0 && <SupplyChanges changes={supplyChanges} />}
      {range && supplyChanges.length > 0 && (
        <SectionHeading title={t("standingOrders.suggested.oneOffTitle")} />
      )}
      {range && ranges.length > 1 && (
        <SegmentPills
          label={t("suggestions.rangeLabel")}
          options={ranges.map((value) => ({ value, label: t(`suggestions.ranges.${value}`) }))}
          value={range}
          onChange={setSelectedRange}
          testID="suggestions-range"
        />
      )}
      {range && <Typography variant="caption">{t("suggestions.explanation")}</Typography>}
    </>
  );
  const empty: EmptyViewProps = pointOfSale
    ? {
        icon: "bulb-outline",
        title: t("suggestions.empty.title"),
        message: t("suggestions.empty.message"),
        action: { label: t("suggestions.empty.action"), onPress: () => router.navigate("/search") },
      }
    : getNoPointOfSaleProps(t);

  return (
    <ScreenFrame
      title={t("suggestions.title")}
      subtitle={pointOfSale?.name}
      actions={<CartButton />}
      footer={
        range && (
          <PillButton
            icon="cart-outline"
            label={t("suggestions.fillCart", { count: sumQuantities(suggestions) })}
            onPress={() => void fillCart()}
            testID="suggestions-fill-cart"
          />
        )
      }
    >
      <QueryList
        query={pointOfSale ? query : pointsOfSaleQuery}
        items={suggestions}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) =>
          pointOfSale ? <SuggestionRow suggestion={item} posId={pointOfSale.id} /> : null
        }
        header={header}
        empty={supplyChanges.length > 0 ? null : empty}
      />
    </ScreenFrame>
  );
}
