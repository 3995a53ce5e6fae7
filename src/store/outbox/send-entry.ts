import { z } from "zod";
import type { ApiRequest, ApiResult } from "@/src/api/http-client";
import {
  createClientFailure,
  isSessionFailure,
  isTransientFailure,
} from "@/src/api/request-failure";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import {
  storedDeliverySchema,
  storedRowsSchema,
  type EntryOutcome,
  type OutboxEntry,
  type OutboxWrite,
} from "./entry";
import { createDeliveryInput, createSaleInput, createSaveInput } from "./write-inputs";

const savedRecordsSchema = z.union([
  z.object({ items: storedRowsSchema }).transform(({ items }) => ({ rows: items, delivery: null })),
  storedDeliverySchema
    .extend({ daily_logs: storedRowsSchema })
    .transform(({ daily_logs, ...delivery }) => ({ rows: daily_logs, delivery })),
]);

function createRequest(write: OutboxWrite): ApiRequest {
  switch (write.kind) {
    case "save":
      return { method: "PUT", url: "/daily-logs", body: createSaveInput(write) };
    case "sale":
      return { method: "POST", url: "/daily-logs/sales", body: createSaleInput(write) };
    case "delivery":
      return {
        method: "PUT",
        url: `/route-stops/${write.stop.id}/delivery`,
        body: createDeliveryInput(write),
      };
  }
}

/** Resolves to the entry's final outcome, or to an error after which it must be sent again. */
export function sendEntry({ id, write }: OutboxEntry): AppThunk<Promise<ApiResult<EntryOutcome>>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      sendRequest({ ...createRequest(write), idempotencyKey: id }),
    );
    if (!error) {
      // Only the saved records prove that it was the API that answered.
      const saved = savedRecordsSchema.safeParse(data).data;
      return saved
        ? { data: { status: "sent", ...saved } }
        : { error: createClientFailure("no_connection") };
    }
    if (isTransientFailure(error) || isSessionFailure(error)) return { error };
    const errorCode = Object.values(error.errors)[0] ?? error.code;
    return { data: { status: "not_sent", errorCode } };
  };
}
