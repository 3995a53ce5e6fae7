import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Notice } from "@/src/components/ui/Notice";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";

const PREVIEW_COUNT = 2;

type Props = { subscribers: LiveRoute["droppedSubscribers"] };

export function DroppedSubscribersNotice({ subscribers }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("route.dropped.title", { count: subscribers.length });
  const previewLines = subscribers
    .slice(0, PREVIEW_COUNT)
    .map(({ address, name }) => `${address} · ${name}`);

  return (
    <>
      <Notice
        tone="blue"
        icon="person-remove-outline"
        text={title}
        detail={previewLines.join("\n")}
        onPress={() => setIsOpen(true)}
        testID="route-dropped"
      />
      <BottomSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Typography color="softInk">{t("route.dropped.message")}</Typography>
        <RowGroup>
          {subscribers.map(({ id, address, name }) => (
            <MenuRow key={id} title={address} subtitle={name} testID="dropped-subscriber" />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
