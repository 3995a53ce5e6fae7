import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useAppSelector } from "@/src/store/hooks";
import { selectSignOutReason } from "@/src/store/session/slice";

export function SignOutReasonNotice() {
  const { t } = useTranslation();
  const reason = useAppSelector(selectSignOutReason);
  if (reason === null) return null;
  if (reason === "no_contact") {
    return (
      <Notice
        tone="amber"
        text={t("signIn.noContact")}
        detail={t("signIn.noContactHelp")}
        testID="sign-in-reason"
      />
    );
  }
  if (reason === "session_expired") {
    return <Notice tone="amber" text={t("errorCodes.unauthorized")} testID="sign-in-reason" />;
  }
  return (
    <Notice
      tone="red"
      text={t("errorCodes.not_a_vendor")}
      detail={t("signIn.notAVendorHelp")}
      testID="sign-in-reason"
    />
  );
}
