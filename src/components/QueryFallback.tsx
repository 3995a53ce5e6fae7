import { FailureView } from "./FailureView";
import { LoadingPlaceholder } from "./LoadingPlaceholder";
import type { QueryState } from "./query-state";

type Props = { query: QueryState; shape?: "rows" | "detail" };

/** What a query without data shows: its failure, or a placeholder while it loads. */
export function QueryFallback({ query, shape }: Props) {
  if (!query.error || query.isFetching) return <LoadingPlaceholder shape={shape} />;
  return <FailureView error={query.error} onRetry={query.refetch} />;
}
