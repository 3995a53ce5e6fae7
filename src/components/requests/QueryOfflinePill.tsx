import { createThemedStyles } from "@/src/hooks/use-theme";
import { selectIsOnline } from "@/src/store/connectivity";
import { useAppSelector } from "@/src/store/hooks";
import { selectConfirmedAtMs } from "@/src/store/live/refetch-on-mount";
import type { QueryState } from "@/src/utils/requests/query-state";
import { OfflinePill } from "./OfflinePill";

type Props = { query: QueryState };

/** The offline pill of `query`, pinned above a screen's scrolling content. */
export function QueryOfflinePill({ query }: Props) {
  const styles = useStyles();
  const confirmedAtMs = useAppSelector((state) =>
    selectIsOnline(state) ? 0 : selectConfirmedAtMs(state, query.requestId),
  );
  return (
    <OfflinePill
      updatedAt={query.fulfilledTimeStamp && Math.max(query.fulfilledTimeStamp, confirmedAtMs)}
      hasRefreshFailed={Boolean(query.error)}
      style={styles.pill}
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  pill: { marginHorizontal: space.lg, marginBottom: space.sm },
}));
