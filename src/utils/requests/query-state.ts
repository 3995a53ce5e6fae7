/** The part of an RTK Query hook's result that the containers read. */
export interface QueryState<Data = unknown> {
  /** Unlike `data`, it never holds the result of a previous argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  fulfilledTimeStamp?: number;
  requestId?: string;
  refetch: () => unknown;
}

export interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** RTK Query's `refetch` throws for a skipped query. */
export function refetchQuery(query: QueryState): unknown {
  return query.isUninitialized ? undefined : query.refetch();
}
