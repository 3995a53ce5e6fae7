import { isAsyncThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { defaultSerializeQueryArgs } from "@reduxjs/toolkit/query/react";
import { z } from "zod";
import { api } from "@/src/api/base-api";
import type { AppThunk } from "../types";

/** Identifies a query of any endpoint. */
export interface QueryReference {
  queryCacheKey: string;
  endpointName: string;
  originalArgs?: unknown;
}

const requestSchema = z.object({
  queryCacheKey: z.string(),
  endpointName: z.string(),
  originalArgs: z.unknown().optional(),
  /** Set when an infinite query fetches a further page. */
  direction: z.string().optional(),
  forceRefetch: z.union([z.boolean(), z.number()]).optional(),
});

/** Returns undefined unless `action` starts, ends or skips the request of a query. */
export function readQueryRequest(action: UnknownAction) {
  if (!isAsyncThunkAction(action)) return undefined;
  const request = requestSchema.safeParse(action.meta.arg).data;
  return request && { ...request, id: action.meta.requestId };
}

export function referToQuery<Argument>(
  { name: endpointName }: { name: string; initiate: (argument: Argument) => unknown },
  queryArgs: NoInfer<Argument>,
): QueryReference {
  // The default serializer does not read the definition.
  const endpointDefinition = undefined as never;
  const queryCacheKey = defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition });
  return { queryCacheKey, endpointName, originalArgs: queryArgs };
}

interface AnyEndpoint {
  initiate: (argument: unknown, options: object) => AppThunk<PromiseLike<unknown>>;
}

/** Fetches without subscribing. */
export function fetchQuery({ endpointName, originalArgs }: QueryReference): AppThunk {
  return (dispatch) => {
    // Endpoints are injected, so the type of `api` lists none.
    const endpoint = (api.endpoints as Record<string, AnyEndpoint>)[endpointName];
    const options = { subscribe: false, forceRefetch: true };
    if (endpoint) void dispatch(endpoint.initiate(originalArgs, options));
  };
}
