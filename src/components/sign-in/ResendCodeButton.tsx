import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { PillButton } from "@/src/components/ui/PillButton";
import { useCodeRequest } from "@/src/hooks/sign-in/use-code-request";
import { useCountdown } from "@/src/hooks/sign-in/use-countdown";
import { useToast } from "@/src/hooks/use-toast";

const RESEND_DELAY_SECONDS = 30;

type Props = { email: string; onSent: () => void };

export function ResendCodeButton({ email, onSent }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { remainingSeconds: seconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useCodeRequest(() => {
    restartCountdown();
    showToast({ message: t("signIn.code.resent") });
    onSent();
  });

  return (
    <>
      <PillButton
        label={seconds > 0 ? t("signIn.code.resendIn", { seconds }) : t("signIn.code.resend")}
        variant="text"
        disabled={seconds > 0}
        isBusy={codeRequest.isRunning}
        onPress={() => codeRequest.start(email)}
        testID="sign-in-resend"
      />
      <ErrorCodeNotice code={codeRequest.errorCode} testID="sign-in-resend-error" />
    </>
  );
}
