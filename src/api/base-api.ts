import type { Page } from "@dawnstand/contract";
import { createAction, prepareAutoBatched } from "@reduxjs/toolkit";
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from "@reduxjs/toolkit/query/react";
import type { AppDispatch } from "@/src/store/types";
import type { ApiRequest } from "./http-client";
import type { RequestFailure } from "./request-failure";
import { sendRequest } from "./send-request";

const TAG_TYPES = [
  "DailyLog",
  "Message",
  "Movement",
  "News",
  "Order",
  "OrderComplaint",
  "Passkey",
  "PointOfSale",
  "Product",
  "Return",
  "ReturnForm",
  "Route",
  "Sales",
  "Session",
  "Stock",
  "SubscriberComplaint",
  "Suggestion",
  "Tasks",
] as const;

export type ApiState = CombinedState<EndpointDefinitions, (typeof TAG_TYPES)[number], "api">;

/** The argument of a mutation. `useOnlineWrite` supplies the key. */
export interface Keyed<Input> {
  input: Input;
  idempotencyKey: string;
}

/** The `infiniteQueryOptions` of a list that answers `{items, next}`. */
export const PAGED = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.next,
};

export const queriesRestored = createAction("queryCache/restored", prepareAutoBatched<ApiState>());

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestFailure> = (
  request,
  { dispatch, signal }: { dispatch: AppDispatch; signal: AbortSignal },
) => dispatch(sendRequest({ ...request, signal }));

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // The persisted query cache decides what is evicted.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default waits until no request is pending, which takes long on a weak connection.
  invalidationBehavior: "immediately",
  extractRehydrationInfo: (action) => (queriesRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});
