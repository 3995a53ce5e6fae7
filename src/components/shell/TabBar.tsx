import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { CountBadge } from "@/src/components/ui/CountBadge";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useUnreadCounts } from "@/src/hooks/alerts/use-unread-counts";
import { useComplaintCounts } from "@/src/hooks/complaints/use-complaint-counts";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { TABS } from "./tabs";

type TabRoute = BottomTabBarProps["state"]["routes"][number];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { newCount } = useComplaintCounts();
  const unread = useUnreadCounts();
  const counts = {
    today: 0,
    orders: unread.orders + unread.orderComplaints,
    subscribers: newCount + unread.subscriberComplaints,
    account: 0,
    more: unread.returns + unread.news,
  };

  function getAccessibleName(name: keyof typeof counts, label: string): string {
    const count = counts[name];
    if (count === 0) return label;
    return name === "subscribers" && count === newCount
      ? t("common.tabs.subscribersWithNew", { count })
      : `${label}, ${t("alerts.unreadCount", { count })}`;
  }

  function selectTab(route: TabRoute, isSelected: boolean) {
    // The selected tab's stack handles tabPress by popping to its first screen.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const route = state.routes[index];
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "softInk";
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            // iOS has no trait for a tab, so VoiceOver would read it as plain text.
            role={Platform.OS === "ios" ? "button" : "tab"}
            aria-selected={isSelected}
            aria-label={getAccessibleName(name, label)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            haptic="selection"
            onPress={() => route && selectTab(route, isSelected)}
            style={styles.tab}
            testID={`tab-${name}`}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size="tab" />
            <Typography variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
              {label}
            </Typography>
            <CountBadge count={counts[name]} style={styles.badge} testID={`tab-${name}-badge`} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, size, space }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: size.border,
    borderTopColor: color.well,
    backgroundColor: color.sheet,
  },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
  },
  badge: { top: space.xs, left: "50%", marginLeft: space.xs },
}));
