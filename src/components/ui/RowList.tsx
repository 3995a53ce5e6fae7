import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FieldAwareScrollView } from "./FieldAwareScrollView";
import { RowCell } from "./RowCell";

export type RowListProps<Item> = Omit<FlashListProps<Item>, "data" | "onRefresh"> & {
  items: readonly Item[];
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrolls a row's focused text field clear of the keyboard. */
  hasFields?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

// FlashList would otherwise keep its offset and hide a row that arrives at the top.
const NO_POSITION_ANCHORING = { disabled: true };

function getItemKey(item: unknown, index: number): string {
  return String(item && typeof item === "object" && "id" in item ? item.id : index);
}

/** A screen's list of cards. `QueryList` adds the states of a query to it. */
export function RowList<Item>({
  items,
  header,
  footer,
  hasFields,
  ...listProps
}: RowListProps<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      CellRendererComponent={RowCell}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderScrollComponent={hasFields ? FieldAwareScrollView : undefined}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function RowSeparator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { gap: space.md, marginBottom: space.md },
  separator: { height: space.sm },
  footer: { gap: space.md, paddingVertical: space.md },
}));
