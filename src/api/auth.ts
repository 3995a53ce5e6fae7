import type {
  CodeRequest,
  CodeVerification,
  PasskeyRequestOptions,
  PasskeyVerification,
  TokenGrant,
} from "@dawnstand/contract";
import { api } from "./base-api";

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: (body) => ({ url: "/auth/code", method: "POST", body }),
    }),
    verifyCode: build.mutation<TokenGrant, CodeVerification>({
      query: (body) => ({ url: "/auth/verify", method: "POST", body }),
    }),
    createSignInChallenge: build.mutation<PasskeyRequestOptions, void>({
      query: () => ({ url: "/auth/passkey/options", method: "POST" }),
    }),
    verifyPasskey: build.mutation<TokenGrant, PasskeyVerification>({
      query: (body) => ({ url: "/auth/passkey/verify", method: "POST", body }),
    }),
  }),
});

export const {
  useCreateSignInChallengeMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useVerifyPasskeyMutation,
} = authApi;
