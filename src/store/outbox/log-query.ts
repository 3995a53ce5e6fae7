import type { DailyLog, DailyLogKey } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import type { AppDispatch } from "../types";
import { readDailyLog, type Snapshot } from "./snapshots";

/** Screens read through `useDailyLog`, and write through the outbox. */
export const dailyLogsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDailyLog: build.query<Snapshot<DailyLog>, DailyLogKey>({
      queryFn: (key, { dispatch }: { dispatch: AppDispatch }) => dispatch(readDailyLog(key)),
      providesTags: ["DailyLog"],
    }),
  }),
});

export const { useGetDailyLogQuery } = dailyLogsApi;
