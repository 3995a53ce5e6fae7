import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { Panel } from "./Panel";
import { PulseBlock } from "./PulseBlock";

const ROW_COUNTS = { rows: 5, detail: 2 };

type Props = { shape?: keyof typeof ROW_COUNTS; testID?: string };

export function LoadingPlaceholder({ shape = "rows", testID = "loading-placeholder" }: Props) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.column}
      testID={testID}
    >
      {shape === "detail" && (
        <Panel>
          <PulseBlock height={space.xl} width="50%" />
          <PulseBlock height={space.md} width="75%" />
          <PulseBlock height={size.toggle} />
        </Panel>
      )}
      {Array.from({ length: ROW_COUNTS[shape] }, (_, index) => (
        <Panel key={index} isCompact style={styles.row}>
          <PulseBlock height={size.coverHeight} width={size.coverWidth} />
          <View style={styles.lines}>
            <PulseBlock height={space.lg} width="70%" />
            <PulseBlock height={space.md} width="45%" />
          </View>
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  column: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  lines: { flex: 1, gap: space.sm },
}));
