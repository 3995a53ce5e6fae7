import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AboutSettings } from "@/src/components/settings/AboutSettings";
import { DisplaySettings } from "@/src/components/settings/DisplaySettings";
import { NotificationSettings } from "@/src/components/settings/NotificationSettings";
import { SignOutButton } from "@/src/components/settings/SignOutButton";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("settings.title")}>
      <ScrollBody>
        <DisplaySettings />
        <NotificationSettings />
        <RowGroup title={t("settings.signInGroup")}>
          <MenuRow
            title={t("settings.passkeys.title")}
            icon="finger-print"
            onPress={() => router.navigate("/settings/passkeys")}
            testID="settings-passkeys"
          />
          <MenuRow
            title={t("settings.phones.title")}
            icon="phone-portrait-outline"
            onPress={() => router.navigate("/settings/phones")}
            testID="settings-phones"
          />
        </RowGroup>
        <AboutSettings />
        <SignOutButton />
      </ScrollBody>
    </ScreenFrame>
  );
}
