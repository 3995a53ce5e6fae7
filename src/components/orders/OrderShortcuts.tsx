import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge } from "@/src/components/ui/CountBadge";
import { Icon } from "@/src/components/ui/Icon";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useUnreadCounts } from "@/src/hooks/alerts/use-unread-counts";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles } from "@/src/hooks/use-theme";

const SHORTCUTS = [
  { name: "new", icon: "add-circle-outline", href: "/search", isPrimary: true },
  { name: "standing", icon: "repeat-outline", href: "/standing-orders", isPrimary: false },
  { name: "suggestions", icon: "bulb-outline", href: "/suggestions", isPrimary: false },
  { name: "complaints", icon: "chatbubbles-outline", href: "/order-complaints", isPrimary: false },
] as const;

export function OrderShortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const unreadCount = useUnreadCounts().orderComplaints;
  const unreadLabel = `${t("orders.complaints")}, ${t("alerts.unreadCount", { count: unreadCount })}`;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ name, icon, href, isPrimary }) => (
        <Panel
          key={name}
          aria-label={name === "complaints" && unreadCount > 0 ? unreadLabel : undefined}
          isCompact
          variant={isPrimary ? "accent" : "sheet"}
          onPress={() => router.navigate(href)}
          style={[styles.tile, isLargeText && styles.fullWidthTile]}
          testID={`orders-${name}`}
        >
          <Icon name={icon} color={isPrimary ? "onAccent" : "accent"} size="large" />
          <Typography variant="label" color={isPrimary ? "onAccent" : "ink"} style={styles.label}>
            {t(`orders.${name}`)}
          </Typography>
          {name === "complaints" && <CountBadge count={unreadCount} style={styles.badge} />}
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: { flexGrow: 1, flexBasis: "40%", flexDirection: "row", alignItems: "center" },
  fullWidthTile: { flexBasis: "100%" },
  label: { flex: 1 },
  badge: { top: space.xs, right: space.xs },
}));
