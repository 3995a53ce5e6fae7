import { useTranslation } from "react-i18next";
import { PillButton } from "@/src/components/ui/PillButton";
import { useServices } from "@/src/context/ServicesContext";
import { useOpenWebPage } from "@/src/hooks/use-open-web-page";

export function PrivacyPolicyButton() {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = useServices();
  const openWebPage = useOpenWebPage();
  if (!privacyPolicyUrl) return null;

  return (
    <PillButton
      label={t("about.privacyPolicy")}
      variant="text"
      isCompact
      onPress={() => openWebPage(privacyPolicyUrl)}
      testID="sign-in-privacy"
    />
  );
}
