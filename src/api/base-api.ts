import type { Page } from "@dawnstand/contract";
import { createAction, prepareAutoBatched } from "@reduxjs/toolkit";
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
  type TagDescription,
} from "@reduxjs/toolkit/query/react";
import type { z } from "zod";
import type { ApiRequest, ApiResult, TypedRequest } from "./http-client";
import type { RequestFailure } from "./request-failure";
import { getResponseSchema, type WithResultSchemas } from "./result-schemas";

const TAG_TYPES = [
  "Alert",
  "Assortment",
  "DailyLog",
  "Message",
  "Movement",
  "News",
  "Order",
  "OrderComplaint",
  "Passkey",
  "PointOfSale",
  "Product",
  "Reservation",
  "Return",
  "ReturnForm",
  "Route",
  "Sales",
  "Session",
  "StandingOrder",
  "Stock",
  "StockList",
  "SubscriberComplaint",
  "Suggestion",
  "Tasks",
] as const;

export type TagType = (typeof TAG_TYPES)[number];
export type CacheTag = TagDescription<TagType>;

export type ApiState = CombinedState<EndpointDefinitions, TagType, "api">;

/** The `infiniteQueryOptions` of a list that answers `{items, next}`. A refetch reads one page. */
export const PAGED = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.next,
  refetchCachedPages: false,
};

export const queriesRestored = createAction("queryCache/restored", prepareAutoBatched<ApiState>());

/** What the API needs in the store's extra thunk argument. */
export interface ApiDependencies {
  /** Sends `request` with the current session's token. Never rejects. */
  sendSessionRequest: (request: TypedRequest<unknown>) => Promise<ApiResult<unknown>>;
}

interface EndpointRequest extends ApiRequest {
  /** Replaces the endpoint's result schema, for a response that the endpoint transforms. */
  schema?: z.ZodType;
}

const baseQuery: BaseQueryFn<EndpointRequest, unknown, RequestFailure> = (
  request,
  { endpoint, extra, signal },
) => {
  const schema = request.schema ?? getResponseSchema(endpoint);
  return (extra as ApiDependencies).sendSessionRequest({ ...request, schema, signal });
};

// No `refetchOn` option is set: src/store/live/ refetches what the poll reports as changed.
const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // The persisted query cache decides what is evicted.
  keepUnusedDataFor: Infinity,
  // The default waits until no request is pending, which takes long on a weak connection.
  invalidationBehavior: "immediately",
  extractRehydrationInfo: (action) => (queriesRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});

type EndpointBuilder = Parameters<Parameters<typeof baseApi.injectEndpoints>[0]["endpoints"]>[0];

/** RTK Query's API, narrowed so that an endpoint without a result schema does not compile. */
interface SchemaCheckedApi extends Omit<typeof baseApi, "injectEndpoints"> {
  injectEndpoints<Definitions extends EndpointDefinitions>(options: {
    endpoints: (build: EndpointBuilder) => Definitions & WithResultSchemas<Definitions>;
  }): ReturnType<typeof baseApi.injectEndpoints<Definitions>>;
}

export const api = baseApi as SchemaCheckedApi;
