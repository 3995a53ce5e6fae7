import { useTranslation } from "react-i18next";
import { useCreateEnrolmentChallengeMutation, useCreatePasskeyMutation } from "@/src/api/passkeys";
import type { PasskeyAttestation } from "@/src/context/passkeys";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useToast } from "@/src/hooks/use-toast";

export function usePasskeyEnrolment(onEnrolled?: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createUuid, deviceName, logger, passkeys } = useServices();
  const [createChallenge] = useCreateEnrolmentChallengeMutation();
  const [createPasskey] = useCreatePasskeyMutation();

  return useAsyncAction(async () => {
    const options = await createChallenge().unwrap();
    let credential: PasskeyAttestation | null;
    try {
      credential = await passkeys.createCredential(options);
    } catch (error) {
      logger.logError("Failed to create a passkey credential.", error);
      return "passkey_not_created";
    }
    if (!credential) return null;
    const input = { credential, device_name: deviceName };
    await createPasskey({ input, idempotencyKey: createUuid() }).unwrap();
    showToast({ message: t("settings.passkeys.added") });
    onEnrolled?.();
    return null;
  });
}
