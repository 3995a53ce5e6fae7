import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useDisplayedSyncStatus } from "@/src/hooks/outbox/use-displayed-sync-status";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { SyncStatus } from "@/src/store/outbox/entry";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import type { ForegroundColor } from "@/src/theme";
import { getStopStatus, isStillOwed, type StopStatus } from "@/src/utils/route/stop-status";

type Caption = SyncStatus | "missed" | "partial" | "undone";

const CAPTION_COLORS: Record<Caption, ForegroundColor> = {
  waiting: "amber",
  sent: "softInk",
  not_sent: "red",
  missed: "amber",
  partial: "amber",
  undone: "amber",
};

/** "Sent" reads as "delivered", so it appears only under a tick. */
function getCaption(status: StopStatus, syncStatus: SyncStatus | null): Caption | null {
  if (status === "delivered" || syncStatus === "not_sent") return syncStatus;
  if (status === "missed" || status === "partial")
    return syncStatus === "waiting" ? syncStatus : status;
  return syncStatus && "undone";
}

type Props = { stop: LiveStop; onToggle: StopHandler };

/** The whole right edge of a stop's card is the target, so that a tap needs no aim. */
export function DeliveryToggle({ stop, onToggle }: Props) {
  const { t } = useTranslation();
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  const { address, name } = stop.subscriber;
  const status = getStopStatus(stop);
  const isDelivered = status === "delivered";
  const caption = getCaption(status, useDisplayedSyncStatus(stop.syncStatus, stop.id));
  const label = t("route.stop.toggle", { address, name });
  const captionText = caption && t(`route.stop.${caption}`);

  return (
    <Touchable
      role="checkbox"
      aria-checked={status === "partial" ? "mixed" : isDelivered}
      aria-label={captionText ? `${label}. ${captionText}` : label}
      haptic={isDelivered ? "warning" : "success"}
      onPress={() => onToggle(stop)}
      style={styles.target}
      testID="stop-toggle"
    >
      <View
        style={[styles.circle, isDelivered && styles.delivered, isStillOwed(stop) && styles.owed]}
      >
        {isDelivered && <Icon name="checkmark" color="onAccent" size="large" />}
        {status === "partial" && <Icon name="contrast" color="amber" size="large" />}
        {status === "missed" && <Icon name="alert" color="amber" size="large" />}
      </View>
      {/* The line is always there, so that a caption never changes the row's height. */}
      <Typography
        variant="micro"
        color={CAPTION_COLORS[caption ?? "sent"]}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFixedFontScale}
        testID="stop-sync-status"
      >
        {captionText ?? "\u00A0"}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space, tone }) => ({
  target: {
    width: size.toggle + 2 * space.md,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  circle: {
    width: size.toggle,
    height: size.toggle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: size.thickBorder,
    borderColor: color.softInk,
  },
  delivered: { borderColor: tone.green.text, backgroundColor: tone.green.text },
  owed: { borderColor: tone.amber.text, backgroundColor: tone.amber.fill },
}));
