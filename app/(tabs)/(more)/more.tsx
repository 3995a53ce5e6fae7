import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { MORE_GROUPS } from "@/src/components/settings/more-links";
import { VendorPanel } from "@/src/components/settings/VendorPanel";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { useUnreadCounts } from "@/src/hooks/alerts/use-unread-counts";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useAppSelector } from "@/src/store/hooks";
import { selectRefusedCount } from "@/src/store/outbox/slice";

export default function MoreScreen() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const refusedCount = useAppSelector(selectRefusedCount);
  const unreadCounts: Record<string, number> = useUnreadCounts();

  return (
    <ScreenFrame title={t("common.tabs.more")} isTabRoot>
      <ScrollBody>
        <VendorPanel />
        {MORE_GROUPS.map((group) => (
          <RowGroup key={group.key} title={t(`settings.more.${group.key}`)}>
            {group.links.map(({ key, href, icon }) => {
              const hasRefusedWrites = key === "notSent" && refusedCount > 0;
              const count = unreadCounts[key] ?? 0;
              return (
                <MenuRow
                  key={key}
                  title={t(`settings.more.${key}.title`)}
                  subtitle={t(`settings.more.${key}.subtitle`)}
                  icon={icon}
                  tone={hasRefusedWrites ? "red" : undefined}
                  value={hasRefusedWrites ? formatCount(refusedCount) : undefined}
                  trailing={
                    count > 0 ? (
                      <ToneTag tone="blue" label={t("alerts.unreadCount", { count })} />
                    ) : undefined
                  }
                  onPress={() => router.navigate(href)}
                  testID={`more-${href.slice(1)}`}
                />
              );
            })}
          </RowGroup>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}
