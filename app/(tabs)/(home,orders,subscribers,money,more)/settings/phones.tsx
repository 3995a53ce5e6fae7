import type { Session } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetSessionsInfiniteQuery } from "@/src/api/sessions";
import { QueryList } from "@/src/components/requests/QueryList";
import { CredentialRow } from "@/src/components/settings/CredentialRow";
import { RevokeSheet } from "@/src/components/settings/RevokeSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useFormatters } from "@/src/hooks/use-formatters";
import { lostPhoneWrite, sessionDeletionWrite } from "@/src/store/session/credential-writes";

const ID_SUFFIX_LENGTH = 4;

export default function PhonesScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useGetSessionsInfiniteQuery();
  const sessions = usePageItems(query.currentData);
  const [sessionToEnd, setSessionToEnd] = useState<Session | null>(null);
  const [lostSession, setLostSession] = useState<Session | null>(null);

  /** The end of the id tells phones of one model apart. */
  function getName({ id, device_name }: Session) {
    const modelName = device_name || t("settings.phones.unnamed");
    return `${modelName} · ${id.slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
  }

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
              date: formatDateTime(item.created_at),
            })}
            lastUsedAt={item.last_used_at}
            trailing={renderAction(item)}
            testID="session-row"
          >
            {!item.current && (
              <MenuRow
                icon="alert-circle-outline"
                tone="red"
                title={t("settings.phones.lost.action")}
                onPress={() => setLostSession(item)}
                testID="session-lost"
              />
            )}
          </CredentialRow>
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
      {lostSession && (
        <RevokeSheet
          credentialId={lostSession.id}
          kind={lostPhoneWrite}
          title={t("settings.phones.lost.title")}
          message={t("settings.phones.lost.message", { name: getName(lostSession) })}
          confirmLabel={t("settings.phones.lost.confirm")}
          onClose={() => setLostSession(null)}
        />
      )}
    </ScreenFrame>
  );
}
