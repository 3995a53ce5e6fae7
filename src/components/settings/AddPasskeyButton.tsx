import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { PillButton } from "@/src/components/ui/PillButton";
import { useServices } from "@/src/context/ServicesContext";
import { usePasskeyEnrolment } from "@/src/hooks/settings/use-passkey-enrolment";
import { useIsOnline } from "@/src/hooks/use-connectivity";

type Props = { onEnrolled?: () => void };

export function AddPasskeyButton({ onEnrolled }: Props) {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const enrolment = usePasskeyEnrolment(onEnrolled);

  function getDisabledReason() {
    if (!passkeys.isSupported()) return t("settings.passkeys.unsupported");
    return isOnline ? null : t("common.needsConnection");
  }

  return (
    <>
      <ErrorCodeNotice code={enrolment.errorCode} testID="passkey-error" />
      <PillButton
        label={t("settings.passkeys.add")}
        icon="finger-print"
        isBusy={enrolment.isRunning}
        disabledReason={getDisabledReason()}
        onPress={enrolment.start}
        testID="passkey-add"
      />
    </>
  );
}
