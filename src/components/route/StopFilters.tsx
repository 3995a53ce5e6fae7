import type { CalendarDate } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoicePill } from "@/src/components/ui/ChoicePill";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { PillGroup } from "@/src/components/ui/PillGroup";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";
import { selectLateIds } from "@/src/store/route/round-drafts";
import { describeCopies } from "@/src/utils/route/describe-copies";
import { isStillOwed } from "@/src/utils/route/stop-status";
import { LateTitlesForm } from "./LateTitlesForm";

type Props = {
  date: CalendarDate;
  route: LiveRoute;
  isOwedOnly: boolean;
  onChange: (isOwedOnly: boolean) => void;
};

/** Renders nothing until a stop is still owed or a title is late. */
export function StopFilters({ date, route, isOwedOnly, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lateIds = useAppSelector((state) => selectLateIds(state, date));
  const lateTitles = describeCopies(t, lateIds, route.products);
  const owedCount = route.stops.filter(isStillOwed).length;
  const closeSheet = () => setIsSheetOpen(false);
  if (owedCount === 0 && !lateTitles && !isOwedOnly && !isSheetOpen) return null;

  return (
    <FixedRegion>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        <PillGroup
          label={t("route.filters.label")}
          options={[
            { value: "all", label: t("route.filters.all") },
            { value: "owed", label: t("route.filters.owed", { count: owedCount }) },
          ]}
          value={isOwedOnly ? "owed" : "all"}
          onChange={(value) => onChange(value === "owed")}
          testID="route-filter"
        />
        {lateTitles ? (
          <ChoicePill
            icon="time-outline"
            label={t("route.late.pill", { titles: lateTitles })}
            onPress={() => setIsSheetOpen(true)}
            style={styles.late}
            testID="route-late-titles"
          />
        ) : null}
      </ScrollView>
      <BottomSheet isOpen={isSheetOpen} title={t("route.late.title")} onClose={closeSheet}>
        <LateTitlesForm date={date} route={route} onDone={closeSheet} />
      </BottomSheet>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ size, space, tone }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  late: {
    borderWidth: size.border,
    borderColor: tone.amber.text,
    backgroundColor: tone.amber.fill,
  },
}));
