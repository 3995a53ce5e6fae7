import type { Alert, Page } from "@dawnstand/contract";
import { api } from "./base-api";

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: build.query<Page<Alert>, void>({
      query: () => ({ url: "/alerts" }),
      providesTags: ["Alert"],
    }),
    markAlertsRead: build.mutation<null, string[]>({
      query: (ids) => ({ url: "/alerts/read", method: "POST", body: { ids } }),
    }),
  }),
});

export const { useGetAlertsQuery, useMarkAlertsReadMutation } = alertsApi;
