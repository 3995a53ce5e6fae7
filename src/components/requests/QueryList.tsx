import { useTranslation } from "react-i18next";
import { EmptyView, type EmptyViewProps } from "@/src/components/ui/EmptyView";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowList, type RowListProps } from "@/src/components/ui/RowList";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { refetchQuery, type PagedQueryState } from "@/src/utils/requests/query-state";
import { QueryFallback } from "./QueryFallback";
import { QueryOfflinePill } from "./QueryOfflinePill";

type Props<Item> = RowListProps<Item> & {
  query: PagedQueryState;
  /** Null for a list that is never empty. */
  empty: EmptyViewProps | null;
  /** Replaces `query.refetch` on a pull. */
  onRefresh?: () => unknown;
};

export function QueryList<Item>({ query, empty, footer, onRefresh, ...listProps }: Props<Item>) {
  const { t } = useTranslation();
  const refreshList = onRefresh ?? (() => refetchQuery(query));
  const refreshControl = useRefreshControl(refreshList);
  const hasData = query.currentData !== undefined || listProps.items.length > 0;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  // Paging is automatic. The button covers a failed page, and an end reached during a refetch.
  const nextPageButton = query.hasNextPage && (
    <PillButton
      label={t("common.showMore")}
      variant="text"
      isBusy={query.isFetching}
      onPress={fetchNextPage}
      testID="list-next-page"
    />
  );

  return (
    <>
      {hasData && <QueryOfflinePill query={query} />}
      <RowList
        ListEmptyComponent={
          hasData ? empty && <EmptyView {...empty} /> : <QueryFallback query={query} />
        }
        footer={
          <>
            {nextPageButton}
            {footer}
          </>
        }
        onEndReached={fetchNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        {...listProps}
      />
    </>
  );
}
