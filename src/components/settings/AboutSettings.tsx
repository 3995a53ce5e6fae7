import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useServices } from "@/src/context/ServicesContext";
import { useOpenWebPage } from "@/src/hooks/use-open-web-page";

export function AboutSettings() {
  const { t } = useTranslation();
  const { appVersion, privacyPolicyUrl } = useServices();
  const openWebPage = useOpenWebPage();

  return (
    <RowGroup title={t("about.title")}>
      {privacyPolicyUrl ? (
        <MenuRow
          title={t("about.privacyPolicy")}
          icon="shield-checkmark-outline"
          onPress={() => openWebPage(privacyPolicyUrl)}
          testID="settings-privacy"
        />
      ) : null}
      <MenuRow
        title={t("about.version")}
        icon="information-circle-outline"
        value={appVersion}
        testID="settings-version"
      />
    </RowGroup>
  );
}
