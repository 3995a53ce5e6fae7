import type { Passkey } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetPasskeysInfiniteQuery } from "@/src/api/passkeys";
import { QueryList } from "@/src/components/requests/QueryList";
import { AddPasskeyButton } from "@/src/components/settings/AddPasskeyButton";
import { CredentialRow } from "@/src/components/settings/CredentialRow";
import { RevokeSheet } from "@/src/components/settings/RevokeSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useFormatters } from "@/src/hooks/use-formatters";
import { passkeyDeletionWrite } from "@/src/store/session/credential-writes";

export default function PasskeysScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useGetPasskeysInfiniteQuery();
  const passkeys = usePageItems(query.currentData);
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey | null>(null);
  const getName = (passkey: Passkey) => passkey.device_name || t("settings.passkeys.unnamed");

  return (
    <ScreenFrame title={t("settings.passkeys.title")} footer={<AddPasskeyButton />}>
      <QueryList
        query={query}
        items={passkeys}
        empty={{
          icon: "finger-print",
          title: t("settings.passkeys.emptyTitle"),
          message: t("signIn.passkeyOffer.message"),
        }}
        renderItem={({ item }) => (
          <CredentialRow
            icon="key-outline"
            name={getName(item)}
            creationText={t("settings.passkeys.addedOn", {
              date: formatDateTime(item.created_at),
            })}
            lastUsedAt={item.last_used_at}
            trailing={
              <RoundButton
                icon="trash-outline"
                variant="well"
                label={t("settings.passkeys.removeNamed", { name: getName(item) })}
                onPress={() => setPasskeyToRemove(item)}
                testID="passkey-remove"
              />
            }
            testID="passkey-row"
          />
        )}
      />
      {passkeyToRemove && (
        <RevokeSheet
          credentialId={passkeyToRemove.id}
          kind={passkeyDeletionWrite}
          title={t("settings.passkeys.removeTitle")}
          message={t("settings.passkeys.removeMessage", { name: getName(passkeyToRemove) })}
          confirmLabel={t("common.remove")}
          onClose={() => setPasskeyToRemove(null)}
        />
      )}
    </ScreenFrame>
  );
}
