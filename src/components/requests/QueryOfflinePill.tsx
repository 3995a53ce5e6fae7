import { createThemedStyles } from "@/src/hooks/use-theme";
import type { QueryState } from "@/src/utils/requests/query-state";
import { OfflinePill } from "./OfflinePill";

type Props = { query: QueryState };

/** The offline pill of `query`, pinned above a screen's scrolling content. */
export function QueryOfflinePill({ query }: Props) {
  const styles = useStyles();
  return (
    <OfflinePill
      updatedAt={query.fulfilledTimeStamp}
      hasRefreshFailed={Boolean(query.error)}
      style={styles.pill}
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  pill: { marginHorizontal: space.lg, marginBottom: space.sm },
}));
