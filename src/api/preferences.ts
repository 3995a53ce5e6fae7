import type { VendorPreferences } from "@dawnstand/contract";
import { api, type Keyed } from "./base-api";

const preferencesApi = api.injectEndpoints({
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

export const { useUpdatePreferencesMutation } = preferencesApi;
