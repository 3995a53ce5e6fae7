import type { ReactNode } from "react";
import { isNotFound } from "@/src/api/request-failure";
import { useRefetchOnReturn } from "@/src/hooks/use-refetch-on-return";
import { refetchQuery, type QueryState } from "./query-state";
import { QueryFallback } from "./QueryFallback";
import { QueryOfflinePill } from "./QueryOfflinePill";
import { ScrollBody } from "./ScrollBody";

type Props<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** When false, the content fills the screen's body with no padding. */
  isScrollable?: boolean;
  testID?: string;
};

export function QueryDetail<Data>({ query, children, isScrollable = true, testID }: Props<Data>) {
  useRefetchOnReturn(() => refetchQuery(query));
  const data = query.currentData;

  if (data === undefined || isNotFound(query.error)) {
    return (
      <ScrollBody>
        <QueryFallback query={query} shape="detail" />
      </ScrollBody>
    );
  }
  return (
    <>
      <QueryOfflinePill query={query} />
      {isScrollable ? (
        <ScrollBody onRefresh={query.refetch} testID={testID}>
          {children(data)}
        </ScrollBody>
      ) : (
        children(data)
      )}
    </>
  );
}
