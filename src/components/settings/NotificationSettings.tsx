import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useServices } from "@/src/context/ServicesContext";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useVendor } from "@/src/hooks/use-vendor";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { preferenceWrite } from "@/src/store/session/preference-write";
import { selectSettings, settingsChanged } from "@/src/store/settings";

export function NotificationSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const { pushEnabled } = useAppSelector(selectSettings);
  const { preferences } = useVendor();
  const save = useOnlineWrite(preferenceWrite, "complaint_emails");
  const [requestedValue, setRequestedValue] = useState(preferences.complaint_emails);

  function saveComplaintEmails(isEnabled: boolean) {
    setRequestedValue(isEnabled);
    void save.submit(() => ({ complaint_emails: isEnabled }));
  }

  return (
    <>
      <RowGroup title={t("settings.notifications.title")}>
        <SwitchRow
          title={t("settings.notifications.email")}
          subtitle={
            save.isOffline ? t("common.needsConnection") : t("settings.notifications.emailDetail")
          }
          icon="mail-outline"
          value={save.isSaving ? requestedValue : preferences.complaint_emails}
          disabled={save.isOffline || save.isSaving}
          onValueChange={saveComplaintEmails}
          testID="settings-complaint-emails"
        />
        {pushGateway && (
          <SwitchRow
            title={t("settings.notifications.push")}
            subtitle={t("settings.notifications.pushDetail")}
            icon="notifications-outline"
            value={pushEnabled}
            onValueChange={(isEnabled) => dispatch(settingsChanged({ pushEnabled: isEnabled }))}
            testID="settings-push"
          />
        )}
      </RowGroup>
      <SaveFailureNotice error={save.failure} onRetry={() => saveComplaintEmails(requestedValue)} />
    </>
  );
}
