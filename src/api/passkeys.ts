import type { Page, Passkey, PasskeyCreationOptions, PasskeyEnrolment } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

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
    createPasskey: build.mutation<Passkey, { input: PasskeyEnrolment; idempotencyKey: string }>({
      query: ({ input, idempotencyKey }) => ({
        url: "/passkeys",
        method: "POST",
        body: input,
        idempotencyKey,
      }),
      invalidatesTags: ["Passkey"],
    }),
  }),
});

export const {
  useCreateEnrolmentChallengeMutation,
  useCreatePasskeyMutation,
  useGetPasskeysInfiniteQuery,
} = passkeysApi;
