import { SIGN_IN_CODE_LENGTH, type TokenGrant } from "@dawnstand/contract";
import { router } from "expo-router";
import { useRef } from "react";
import { useVerifyCodeMutation } from "@/src/api/auth";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useAppDispatch } from "@/src/store/hooks";
import { signIn } from "@/src/store/session/thunks";
import { settingsChanged } from "@/src/store/settings";

export function useCodeSignIn(email: string) {
  const dispatch = useAppDispatch();
  const { deviceName, passkeys } = useServices();
  const [verifyCode] = useVerifyCodeMutation();
  // A code works once, so a retry after a failed GET /me must reuse the token.
  const grantRef = useRef<TokenGrant | null>(null);

  return useAsyncAction(async (code: string) => {
    if (code.length < SIGN_IN_CODE_LENGTH) return "code_six_digits";
    grantRef.current ??= await verifyCode({ email, code, device_name: deviceName }).unwrap();
    const failure = await dispatch(signIn(grantRef.current.token));
    if (failure?.code === "not_a_vendor") router.dismissTo("/sign-in");
    if (failure) return failure.code;
    dispatch(settingsChanged({ isPasskeyOfferPending: passkeys.isSupported() }));
    return null;
  });
}
