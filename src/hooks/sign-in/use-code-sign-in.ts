import { SIGN_IN_CODE_LENGTH, type TokenGrant } from "@dawnstand/contract";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { useVerifyCodeMutation } from "@/src/api/auth";
import { parseFailure } from "@/src/api/request-failure";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useAppDispatch } from "@/src/store/hooks";
import { offerFirstPasskey } from "@/src/store/session/offer-passkey";
import { signIn } from "@/src/store/session/thunks";

export function useCodeSignIn(email: string) {
  const dispatch = useAppDispatch();
  const { createUuid, deviceName, passkeys } = useServices();
  const [verifyCode] = useVerifyCodeMutation();
  // A code works once, so a retry after a failed GET /me must reuse the token.
  const grantRef = useRef<TokenGrant | null>(null);
  // Lets the server accept the code again when its response was lost.
  const [requestId] = useState(createUuid);
  // Sending a wrong code again would use up the attempts that the right one needs.
  const wrongCodeRef = useRef<string | null>(null);

  async function requestGrant(code: string): Promise<TokenGrant> {
    try {
      return await verifyCode({
        email,
        code,
        device_name: deviceName,
        request_id: requestId,
      }).unwrap();
    } catch (error) {
      if (parseFailure(error).code === "wrong_code") wrongCodeRef.current = code;
      throw error;
    }
  }

  return useAsyncAction(async (code: string) => {
    if (code.length < SIGN_IN_CODE_LENGTH) return "code_six_digits";
    if (code === wrongCodeRef.current) return "wrong_code";
    grantRef.current ??= await requestGrant(code);
    const failure = await dispatch(signIn(grantRef.current.token));
    if (failure?.code === "not_a_vendor") router.dismissTo("/sign-in");
    if (failure) return failure.code;
    if (passkeys.isSupported()) void dispatch(offerFirstPasskey());
    return null;
  });
}
