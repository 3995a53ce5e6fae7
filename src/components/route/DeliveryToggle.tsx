import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useDisplayedSyncStatus } from "@/src/hooks/outbox/use-displayed-sync-status";
import type { DeliveryHandler } from "@/src/hooks/route/use-delivery-handler";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { SyncStatus } from "@/src/store/outbox/entry";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import type { ForegroundColor } from "@/src/theme";

const STATUS_COLORS: Record<SyncStatus, ForegroundColor> = {
  waiting: "amber",
  sent: "softInk",
  not_sent: "red",
};

type Props = { stop: LiveStop; onChange: DeliveryHandler };

/** The whole right edge of a stop's card is the target, so that a tap needs no aim. */
export function DeliveryToggle({ stop, onChange }: Props) {
  const { t } = useTranslation();
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  const { delivered, subscriber } = stop;
  const syncStatus = useDisplayedSyncStatus(stop.syncStatus, stop.id);
  const label = t("route.stop.toggle", { address: subscriber.address, name: subscriber.name });
  const statusText = syncStatus ? t(`route.stop.${syncStatus}`) : undefined;

  return (
    <Touchable
      role="checkbox"
      aria-checked={delivered}
      aria-label={statusText ? `${label}. ${statusText}` : label}
      haptic={delivered ? "warning" : "success"}
      onPress={() => onChange(stop, !delivered)}
      style={styles.target}
      testID="stop-toggle"
    >
      <View style={[styles.circle, delivered && styles.delivered]}>
        {delivered && <Icon name="checkmark" color="onAccent" size="large" />}
      </View>
      {/* The line is always there, so that a status never changes the row's height. */}
      <Typography
        variant="micro"
        color={STATUS_COLORS[syncStatus ?? "sent"]}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFixedFontScale}
        testID="stop-sync-status"
      >
        {statusText ?? "\u00A0"}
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
}));
