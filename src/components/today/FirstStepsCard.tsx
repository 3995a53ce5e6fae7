import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGetTasksQuery } from "@/src/api/sales";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Panel } from "@/src/components/ui/Panel";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Typography } from "@/src/components/ui/Typography";
import { useOpenLogs } from "@/src/hooks/record-day/use-open-logs";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { posId: string | undefined };

/** A new vendor's checklist. It disappears once every step is done. */
export function FirstStepsCard({ posId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentData: tasks } = useGetTasksQuery();
  const hasOpenLogRows = useOpenLogs().some((log) => log.rows.size > 0);

  const steps = [
    {
      key: "pointOfSale",
      icon: "storefront-outline",
      href: "/points-of-sale/new",
      isDone: posId !== undefined,
    },
    { key: "order", icon: "cube-outline", href: "/search", isDone: tasks?.has_order },
    {
      key: "dailyLog",
      icon: "create-outline",
      href: "/record-day",
      isDone: tasks?.has_daily_log || hasOpenLogRows,
    },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  const isProgressUnknown = posId !== undefined && !tasks;
  if (isProgressUnknown || doneCount === steps.length) return null;

  const progress = t("today.firstSteps.progress", { done: doneCount, total: steps.length });
  return (
    <Panel testID="today-first-steps">
      <View>
        <Typography role="heading" variant="heading">
          {t("today.firstSteps.title")}
        </Typography>
        <Typography variant="caption">{progress}</Typography>
      </View>
      <ProgressBar value={doneCount} max={steps.length} label={progress} />
      <View style={styles.steps}>
        {steps.map(({ key, icon, href, isDone }) => (
          <MenuRow
            key={key}
            title={t(`today.firstSteps.${key}.title`)}
            subtitle={t(isDone ? "common.done" : `today.firstSteps.${key}.hint`)}
            icon={isDone ? "checkmark" : icon}
            tone={isDone ? "green" : undefined}
            onPress={isDone ? undefined : () => router.navigate(href)}
          />
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  steps: { marginHorizontal: -space.md, marginBottom: -space.sm },
}));
