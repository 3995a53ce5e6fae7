import type { VendorPreferences } from "@dawnstand/contract";
import { api, type Keyed } from "./base-api";

export const preferencesApi = api.injectEndpoints({
  endpoints: (build) => ({
    updatePreferences: build.mutation<VendorPreferences, Keyed<VendorPreferences>>({
      query: ({ input, idempotencyKey }) => ({
        url: "/me/preferences",
        method: "PUT",
        body: input,
        idempotencyKey,
      }),
    }),
  }),
});
