import type { DailyLog, DailyLogKey } from "@dawnstand/contract";
import { readDailyLog, type Snapshot } from "@/src/store/outbox/snapshots";
import type { AppDispatch } from "@/src/store/types";
import { api } from "./base-api";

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
