import type { Page, Passkey, PasskeyCreationOptions, PasskeyEnrolment } from "@dawnstand/contract";
import { api, PAGED, type Keyed } from "./base-api";

const passkeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPasskeys: build.infiniteQuery<Page<Passkey>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: "/passkeys", params: { after: pageParam } }),
      providesTags: ["Passkey"],
    }),
    createEnrolmentChallenge: build.mutation<PasskeyCreationOptions, void>({
      query: () => ({ url: "/passkeys/options", method: "POST" }),
    }),
    createPasskey: build.mutation<Passkey, Keyed<PasskeyEnrolment>>({
      query: ({ input, idempotencyKey }) => ({
        url: "/passkeys",
        method: "POST",
        body: input,
        idempotencyKey,
      }),
      invalidatesTags: ["Passkey"],
    }),
    deletePasskey: build.mutation<unknown, Keyed<string>>({
      query: ({ input, idempotencyKey }) => ({
        url: `/passkeys/${input}`,
        method: "DELETE",
        idempotencyKey,
      }),
      invalidatesTags: ["Passkey"],
    }),
  }),
});

export const {
  useCreateEnrolmentChallengeMutation,
  useCreatePasskeyMutation,
  useDeletePasskeyMutation,
  useGetPasskeysInfiniteQuery,
} = passkeysApi;
