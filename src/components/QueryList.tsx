import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRefetchOnReturn } from "@/src/hooks/use-refetch-on-return";
import { useRefreshControl } from "@/src/hooks/use-refresh-control";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { EmptyView, type EmptyViewProps } from "./EmptyView";
import { FieldAwareScrollView } from "./FieldAwareScrollView";
import { PillButton } from "./PillButton";
import { refetchQuery, type PagedQueryState } from "./query-state";
import { QueryFallback } from "./QueryFallback";
import { QueryOfflinePill } from "./QueryOfflinePill";

type Props<Item> = Omit<FlashListProps<Item>, "data" | "onRefresh"> & {
  query: PagedQueryState;
  items: readonly Item[];
  /** Null for a list that is never empty. */
  empty: EmptyViewProps | null;
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrolls a row's focused text field clear of the keyboard. */
  hasFields?: boolean;
  /** Replaces `query.refetch`, on a pull and on a return to the screen. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
};

// FlashList would otherwise keep its offset and hide a row that arrives at the top.
const NO_POSITION_ANCHORING = { disabled: true };

function getItemKey(item: unknown, index: number): string {
  return String(item && typeof item === "object" && "id" in item ? item.id : index);
}

export function QueryList<Item>(props: Props<Item>) {
  const {
    query,
    items,
    empty,
    header,
    footer,
    hasFields,

    onRefresh,
    ...listProps
  } = props;
  const styles = useStyles();
  const refreshList = onRefresh ?? (() => refetchQuery(query));
  const refreshControl = useRefreshControl(refreshList);
  useRefetchOnReturn(refreshList);
  const hasData = query.currentData !== undefined || items.length > 0;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <>
      {hasData && <QueryOfflinePill query={query} />}
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          hasData ? empty && <EmptyView {...empty} /> : <QueryFallback query={query} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query.hasNextPage && <NextPageControl query={query} onPress={fetchNextPage} />}
            {footer}
          </View>
        }
        onEndReached={fetchNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        renderScrollComponent={hasFields ? FieldAwareScrollView : undefined}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </>
  );
}

function RowSeparator() {
  return <View style={useStyles().separator} />;
}

/** Paging is automatic. The button covers a failed page, and an end reached during a refetch. */
function NextPageControl({ query, onPress }: { query: PagedQueryState; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <PillButton
      label={t("common.showMore")}
      variant="text"
      isBusy={query.isFetching}
      onPress={onPress}
      testID="list-next-page"
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { gap: space.md, marginBottom: space.md },
  separator: { height: space.sm },
  footer: { gap: space.md, paddingVertical: space.md },
}));
