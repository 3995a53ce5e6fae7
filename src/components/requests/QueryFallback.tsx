import { LoadingPlaceholder } from "@/src/components/ui/LoadingPlaceholder";
import type { QueryState } from "@/src/utils/requests/query-state";
import { FailureView } from "./FailureView";

type Props = { query: QueryState; shape?: "rows" | "detail" };

/** What a query without data shows: its failure, or a placeholder while it loads. */
export function QueryFallback({ query, shape }: Props) {
  if (!query.error || query.isFetching) return <LoadingPlaceholder shape={shape} />;
  return <FailureView error={query.error} onRetry={query.refetch} />;
}
