import type { Order, OrderComplaintInput, OrderLine } from "@dawnstand/contract";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SearchPill } from "@/src/components/ui/SearchPill";
import { Typography } from "@/src/components/ui/Typography";
import { useToday } from "@/src/hooks/use-clock";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { getDeliveredQuantity } from "@/src/utils/orders/delivered-quantities";
import { sortOrderLines } from "@/src/utils/orders/sort-order-lines";
import { searchProducts } from "@/src/utils/products/search-products";

/** An allocation can have hundreds of lines, and the text field below them must stay in reach. */
const INITIAL_LINE_COUNT = 6;

type Props = { control: Control<OrderComplaintInput>; order: Order };

export function AffectedLinesField({ control, order }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const styles = useStyles();
  const { value: lineIds, onChange } = useController({ control, name: "line_ids" }).field;
  const [searchText, setSearchText] = useState("");
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const matches = searchProducts(sortOrderLines(order), searchText, today, (line) => line.product);

  function toggleLine(lineId: string) {
    onChange(
      lineIds.includes(lineId) ? lineIds.filter((id) => id !== lineId) : [...lineIds, lineId],
    );
  }

  function describeLine(line: OrderLine): string {
    const delivered = getDeliveredQuantity(line, order.state);
    const quantity =
      delivered === null
        ? t("common.copyCount", { count: line.qty })
        : t("orderComplaints.form.delivered", { delivered, ordered: line.qty });
    return `${t("common.edition", { edition: line.product.edition })} · ${quantity}`;
  }

  return (
    <View style={styles.field}>
      <View>
        <GroupTitle title={t("orderComplaints.form.lines")} />
        <Typography variant="caption" accessibilityLiveRegion="polite" style={styles.hint}>
          {lineIds.length > 0
            ? t("orderComplaints.form.markedCount", { count: lineIds.length })
            : t("orderComplaints.form.noLinesHint")}
        </Typography>
      </View>
      {order.lines.length > INITIAL_LINE_COUNT && (
        <SearchPill
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("orderComplaints.form.findLine")}
          testID="order-complaint-line-search"
        />
      )}
      {matches.length === 0 && searchText !== "" && (
        <Typography color="softInk" align="center">
          {t("orderComplaints.form.noLineFound")}
        </Typography>
      )}
      <RowGroup>
        {matches.slice(0, visibleCount).map((line) => (
          <ChoiceRow
            key={line.id}
            role="checkbox"
            title={line.product.title}
            subtitle={describeLine(line)}
            isSelected={lineIds.includes(line.id)}
            onPress={() => toggleLine(line.id)}
            testID="order-complaint-line"
          />
        ))}
      </RowGroup>
      {matches.length > visibleCount && (
        <PillButton
          label={t("common.showMore")}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  field: { gap: space.sm },
  hint: { marginHorizontal: space.xs },
}));
