import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { PillButton } from "@/src/components/ui/PillButton";
import { usePasskeySignIn } from "@/src/hooks/sign-in/use-passkey-sign-in";

export function PasskeySignInButton() {
  const { t } = useTranslation();
  const { start, isRunning, errorCode } = usePasskeySignIn();
  return (
    <>
      {/* SignOutReasonNotice shows not_a_vendor. */}
      {errorCode !== "not_a_vendor" && (
        <ErrorCodeNotice code={errorCode} testID="sign-in-passkey-error" />
      )}
      <PillButton
        label={t("signIn.usePasskey")}
        icon="finger-print"
        variant="outline"
        isBusy={isRunning}
        onPress={start}
        testID="sign-in-passkey"
      />
    </>
  );
}
