import {
  dailyLogSchema,
  savedDeliverySchema,
  stopDeliverySchema,
  type DailyLog,
  type SavedDelivery,
} from "@dawnstand/contract";
import type { ApiRequest, ApiResult } from "@/src/api/http-client";
import {
  createClientFailure,
  isSessionFailure,
  isTransientFailure,
} from "@/src/api/request-failure";
import { sendRequest } from "@/src/api/send-request";
import type { AppThunk } from "../types";
import type { EntryOutcome, OutboxEntry, OutboxWrite } from "./entry";
import { createDeliveryInput, createSaleInput, createSaveInput } from "./write-inputs";

const savedRecordsSchema = dailyLogSchema.or(savedDeliverySchema);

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

function createSentOutcome(saved: DailyLog | SavedDelivery): EntryOutcome {
  return "daily_logs" in saved
    ? { status: "sent", rows: saved.daily_logs, delivery: stopDeliverySchema.parse(saved) }
    : { status: "sent", rows: saved.items, delivery: null };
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
        ? { data: createSentOutcome(saved) }
        : { error: createClientFailure("no_connection") };
    }
    if (isTransientFailure(error) || isSessionFailure(error)) return { error };
    const errorCode = Object.values(error.errors)[0] ?? error.code;
    return { data: { status: "not_sent", errorCode } };
  };
}
