import type { TFunction } from "i18next";
import type { z } from "zod";
import type { CacheTag } from "@/src/api/base-api";
import type { ApiRequest } from "@/src/api/http-client";
import type { AppThunk } from "../types";

export interface SavedWrite<Saved> {
  /** The record as the write left it. */
  written: Saved;
  /** The record as it is now. It can be newer than `written` only if `wasUnconfirmed`. */
  record: Saved;
  /** True when the response was lost, and the result was requested later. */
  wasUnconfirmed: boolean;
}

/** A kind of write that needs a connection. List each one in `write-kinds.ts`. */
export interface OnlineWrite<Input = never, Saved = unknown> {
  /** Stored with a pending write, so it must not change. */
  name: string;
  createRequest: (input: Input) => ApiRequest;
  schema: z.ZodType<Saved>;
  /** Returns the queries to refetch. `record` is undefined after a refusal. */
  getTags(record: Saved | undefined): readonly CacheTag[];
  /** For a record that can change between a lost response and its settlement. */
  getRecordUrl?(written: Saved): string;
  /** Runs before each request. Its changes are stored with the idempotency key. */
  prepareSend?: AppThunk;
  /** Updates the cache and the stored input. It also runs after a restart, with no screen open. */
  applySaved?(saved: SavedWrite<Saved>): AppThunk;
  /** Returns the toast for a save. */
  describeSaved?(t: TFunction, saved: SavedWrite<Saved>): string;
  /** Returns the toast for an unconfirmed write that proves not to be saved. */
  describeNotSaved?: (t: TFunction) => string;
}
