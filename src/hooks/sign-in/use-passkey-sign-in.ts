import { useCreateSignInChallengeMutation, useVerifyPasskeyMutation } from "@/src/api/auth";
import type { PasskeyAssertion } from "@/src/context/passkeys";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useAppDispatch } from "@/src/store/hooks";
import { signIn } from "@/src/store/session/thunks";

export function usePasskeySignIn() {
  const dispatch = useAppDispatch();
  const { deviceName, logger, passkeys } = useServices();
  const [createChallenge] = useCreateSignInChallengeMutation();
  const [verifyPasskey] = useVerifyPasskeyMutation();

  return useAsyncAction(async () => {
    const options = await createChallenge().unwrap();
    let credential: PasskeyAssertion | null;
    try {
      credential = await passkeys.getAssertion(options);
    } catch (error) {
      logger.logError("Failed to get a passkey assertion.", error);
      return "passkey_unavailable";
    }
    if (!credential) return null;
    const { token } = await verifyPasskey({ credential, device_name: deviceName }).unwrap();
    const failure = await dispatch(signIn(token));
    return failure?.code ?? null;
  });
}
