import type { ReactNode } from "react";
import { isNotFound } from "@/src/api/request-failure";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import type { QueryState } from "@/src/utils/requests/query-state";
import { QueryFallback } from "./QueryFallback";
import { QueryOfflinePill } from "./QueryOfflinePill";

type Props<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** When false, the content fills the screen's body with no padding. */
  isScrollable?: boolean;
  testID?: string;
};

export function QueryDetail<Data>({ query, children, isScrollable = true, testID }: Props<Data>) {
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
