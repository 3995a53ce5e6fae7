import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { Notice } from "@/src/components/ui/Notice";
import { useOutboxCounts } from "@/src/hooks/outbox/use-outbox-counts";
import { useServerInstant, useToday } from "@/src/hooks/use-clock";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = {
  /** When the data was last known to be current, by the phone's clock. */
  updatedAt?: number;
  hasRefreshFailed?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function OfflinePill(props: Props) {
  const { updatedAt, hasRefreshFailed, style, testID = "offline-pill" } = props;
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const today = useToday();
  const updateInstant = useServerInstant(updatedAt);
  const { waitingCount } = useOutboxCounts();
  if (isOnline && !hasRefreshFailed) return null;

  const time = updateInstant && formatTimestamp(updateInstant, today);
  const parts = [time ? t("common.offline.lastUpdated", { time }) : t("common.offline.title")];
  if (waitingCount > 0) parts.push(t("common.offline.toSend", { count: waitingCount }));

  return (
    <FixedRegion>
      <Notice
        tone="grey"
        icon="cloud-offline-outline"
        text={parts.join(" · ")}
        style={style}
        testID={testID}
      />
    </FixedRegion>
  );
}
