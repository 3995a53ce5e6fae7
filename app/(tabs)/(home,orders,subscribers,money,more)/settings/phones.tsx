import type { Session } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetSessionsInfiniteQuery } from "@/src/api/sessions";
import { QueryList } from "@/src/components/requests/QueryList";
import { CredentialRow } from "@/src/components/settings/CredentialRow";
import { RevokeSheet } from "@/src/components/settings/RevokeSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useFormatters } from "@/src/hooks/use-formatters";
import { sessionDeletionWrite } from "@/src/store/session/credential-writes";

export default function PhonesScreen() {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const query = useGetSessionsInfiniteQuery();
  const sessions = usePageItems(query.currentData);
  const [sessionToEnd, setSessionToEnd] = useState<Session | null>(null);
  const getName = (session: Session) => session.device_name || t("settings.phones.unnamed");

  function renderAction(session: Session) {
    if (session.current) return <ToneTag tone="green" label={t("settings.phones.current")} />;
    return (
      <RoundButton
        icon="log-out-outline"
        variant="well"
        label={t("settings.phones.signOutNamed", { name: getName(session) })}
        onPress={() => setSessionToEnd(session)}
      />
    );
  }

  return (
    <ScreenFrame title={t("settings.phones.title")}>
      <QueryList
        query={query}
        items={sessions}
        header={<Typography color="softInk">{t("settings.phones.intro")}</Typography>}
        empty={null}
        renderItem={({ item }) => (
          <CredentialRow
            icon="phone-portrait-outline"
            name={getName(item)}
            creationText={t("settings.phones.signedInOn", {
              date: formatInstantDate(item.created_at),
            })}
            lastUsedAt={item.last_used_at}
            trailing={renderAction(item)}
            testID="session-row"
          />
        )}
      />
      {sessionToEnd && (
        <RevokeSheet
          credentialId={sessionToEnd.id}
          kind={sessionDeletionWrite}
          title={t("settings.phones.signOutTitle")}
          message={t("settings.phones.signOutMessage", { name: getName(sessionToEnd) })}
          confirmLabel={t("settings.signOut.action")}
          onClose={() => setSessionToEnd(null)}
        />
      )}
    </ScreenFrame>
  );
}
