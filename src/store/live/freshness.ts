import {
  createSlice,
  isFulfilled,
  isPending,
  isRejected,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import { api, type TagType } from "@/src/api/base-api";
import { isTransientFailure, parseFailure } from "@/src/api/request-failure";
import { definePersistence } from "../persistence/slice-persistence";
import type { RootState } from "../types";
import { readQueryRequest } from "./query-requests";

/**
 * Tells which cached queries are outdated, by a counter that each invalidation advances. Unlike a
 * timestamp, it does not depend on the phone's clock.
 */
const storedSchema = z.object({
  revision: z.int(),
  /** By tag type, cache key or `getDeferredKey` of either, the revision of its latest invalidation. */
  tagRevisions: z.record(z.string(), z.int()),
  /** By cache key, the revision at which its latest answered request began. */
  queryRevisions: z.record(z.string(), z.int()),
  /** The phone's time, to the minute, of the latest poll that was answered. */
  confirmedAtMs: z.number(),
});

interface FreshnessState extends z.infer<typeof storedSchema> {
  /** By request id, the revision at which a running request began. */
  requestRevisions: Record<string, number>;
}

const initialState: FreshnessState = {
  revision: 0,
  tagRevisions: {},
  queryRevisions: {},
  requestRevisions: {},
  confirmedAtMs: 0,
};

export const freshnessPersistence = definePersistence({
  name: "freshness",
  scope: "cache",
  version: 1,
  schema: storedSchema,
  describesQueries: true,
});

const getDeferredKey = (key: string) => `deferred/${key}`;

function outdateTags(state: FreshnessState, tagTypes: readonly string[]): void {
  state.revision += 1;
  for (const type of tagTypes) state.tagRevisions[type] = state.revision;
}

export const freshnessSlice = createSlice({
  name: "freshness",
  initialState,
  reducers: {
    /** Unlike `invalidateTags`, it leaves the refetch to the next sweep or subscriber. */
    tagsOutdated: (state, action: PayloadAction<TagType[]>) => outdateTags(state, action.payload),
    /** As `tagsOutdated`, for a change whose refetch the server paces. Takes tag types or cache keys. */
    refetchDeferred: (state, action: PayloadAction<string[]>) =>
      outdateTags(state, action.payload.map(getDeferredKey)),
    cacheOutdated: () => initialState,
    cacheConfirmed(state, action: PayloadAction<number>) {
      state.confirmedAtMs = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(freshnessPersistence.restored, (state, action) => ({ ...state, ...action.payload }))
      .addCase(api.util.invalidateTags, (state, { payload: tags }) => {
        outdateTags(
          state,
          tags.flatMap((tag) => (typeof tag === "string" ? tag : (tag?.type ?? []))),
        );
      })
      .addDefaultCase((state, action) => {
        const request = readQueryRequest(action);
        // A further page says nothing about the pages before it.
        if (!request || request.direction) return;
        if (isPending(action)) {
          state.requestRevisions[request.id] = state.revision;
          return;
        }
        const { [request.id]: startRevision, ...otherRevisions } = state.requestRevisions;
        if (startRevision === undefined) return;
        state.requestRevisions = otherRevisions;
        const isRefused = isRejected(action) && !isTransientFailure(parseFailure(action.payload));
        if (isFulfilled(action) || isRefused) {
          state.queryRevisions[request.queryCacheKey] = startRevision;
        }
      });
  },
});

export const { cacheConfirmed, cacheOutdated, refetchDeferred, tagsOutdated } =
  freshnessSlice.actions;

export function selectTagTypes(state: RootState, cacheKey: string): string[] {
  const tagsByCacheKey: Record<string, { type: string }[]> = state.api.provided.keys;
  return tagsByCacheKey[cacheKey]?.map((tag) => tag.type) ?? [];
}

export function selectIsOutdated(
  state: RootState,
  cacheKey: string,
  { includesDeferred = true } = {},
): boolean {
  const { queryRevisions, tagRevisions } = state.freshness;
  const revision = queryRevisions[cacheKey];
  if (revision === undefined) return true;
  const keys = [cacheKey, ...selectTagTypes(state, cacheKey)];
  const deferredKeys = includesDeferred ? keys.map(getDeferredKey) : [];
  return [...keys, ...deferredKeys].some((key) => (tagRevisions[key] ?? 0) > revision);
}
