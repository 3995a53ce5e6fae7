import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import type { IconName } from "@/src/components/ui/Icon";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = {
  icon: IconName;
  name: string;
  creationText: string;
  lastUsedAt: string | null;
  trailing: ReactNode;
  /** Further rows of the card. */
  children?: ReactNode;
  testID: string;
};

/** A passkey or a session. */
export function CredentialRow({
  name,
  creationText,
  lastUsedAt,
  trailing,
  children,
  ...rowProps
}: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lines = [creationText];
  if (lastUsedAt) lines.push(t("settings.lastUsed", { date: formatDateTime(lastUsedAt) }));
  return (
    <RowGroup>
      <MenuRow
        {...rowProps}
        title={name}
        trailing={<FixedRegion>{trailing}</FixedRegion>}
        subtitle={lines.join("\n")}
      />
      {children}
    </RowGroup>
  );
}
