import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { Icon, type IconName } from "./Icon";
import { Typography } from "./Typography";

export interface TimelineStep {
  key: string;
  label: string;
  icon: IconName;
  caption?: string;
  isReached: boolean;
  /** Replaces the accent colour, as for a cancellation. */
  tone?: Tone;
}

type Props = { steps: readonly TimelineStep[]; testID?: string };

export function StepTimeline({ steps, testID }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const textProps = { align: "center", maxFontSizeMultiplier: theme.maxFixedFontScale } as const;

  /** Renders one half of the connector that leads to `target`, or an empty half without one. */
  function renderConnector(target: TimelineStep | undefined) {
    const stateStyle = target?.isReached ? styles.reached : styles.pending;
    return <View style={[styles.connector, target && stateStyle]} />;
  }

  return (
    <View role="list" style={styles.timeline} testID={testID}>
      {steps.map((step, index) => (
        <View
          key={step.key}
          accessible
          role="listitem"
          aria-label={[step.label, step.isReached ? step.caption : t("common.timeline.pending")]
            .filter(Boolean)
            .join(", ")}
          style={styles.step}
          testID={testID && `${testID}-${step.key}`}
        >
          <View style={styles.track}>
            {renderConnector(index > 0 ? step : undefined)}
            <View
              style={[
                styles.disc,
                step.isReached ? styles.reached : styles.pending,
                step.tone && { backgroundColor: theme.tone[step.tone].fill },
              ]}
            >
              <Icon
                name={step.icon}
                color={step.tone ?? (step.isReached ? "onAccent" : "softInk")}
              />
            </View>
            {renderConnector(steps[index + 1])}
          </View>
          <Typography {...textProps} variant="micro" color={step.isReached ? "ink" : "softInk"}>
            {step.label}
          </Typography>
          {step.caption ? (
            <Typography {...textProps} variant="caption">
              {step.caption}
            </Typography>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  timeline: { flexDirection: "row", marginHorizontal: -space.sm },
  step: { flex: 1 },
  track: { flexDirection: "row", alignItems: "center", marginBottom: space.xs },
  connector: { flex: 1, height: size.thickBorder },
  disc: {
    width: size.disc,
    height: size.disc,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
  reached: { backgroundColor: color.accent },
  pending: { backgroundColor: color.well },
}));
