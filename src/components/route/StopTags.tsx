import { countDaysBetween, type CalendarDate } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardEdge } from "@/src/components/ui/CardEdge";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";

const DAYS_PER_WEEK = 7;

type Props = Pick<LiveStop, "date" | "change"> & { complaintDate: CalendarDate | null };

export const StopTags = memo(function StopTags({ date: stopDate, change, complaintDate }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  if (!change && !complaintDate) return null;

  function describeComplaintDay(date: CalendarDate): string {
    const ageInDays = countDaysBetween(date, stopDate);
    if (ageInDays === 0) return t("route.tags.missedToday");
    // A weekday alone identifies a date only within the past week.
    const style = ageInDays > 0 && ageInDays < DAYS_PER_WEEK ? "weekday" : "short";
    return t("route.tags.missed", { day: formatDate(date, style) });
  }

  return (
    <CardEdge side="left">
      <View style={styles.row}>
        {change && (
          <ToneTag
            tone={change === "dropped" ? "grey" : "blue"}
            label={t(`route.tags.${change}`)}
            testID="stop-change"
          />
        )}
        {complaintDate && (
          <ToneTag tone="red" label={describeComplaintDay(complaintDate)} testID="stop-flag" />
        )}
      </View>
    </CardEdge>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", gap: space.xs },
}));
