import type { ReturnPeriod } from "@dawnstand/contract";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  period: ReturnPeriod;
  icon: IconName;
  captions: string[];
  href: Href;
  /** The row's tags. */
  children: ReactNode;
  testID: string;
};

/** The list row of a return form or a return. */
export function ReturnPeriodRow({ period, icon, captions, href, children, testID }: Props) {
  const { formatDateRange } = useFormatters();
  const styles = useStyles();
  return (
    <Panel isCompact onPress={() => router.navigate(href)} style={styles.row} testID={testID}>
      <IconDisc icon={icon} />
      <View style={styles.texts}>
        <Typography variant="strong">
          {formatDateRange(period.period_start, period.period_end)}
        </Typography>
        {captions.map((caption, index) => (
          <Typography key={index} variant="caption">
            {caption}
          </Typography>
        ))}
        <View style={styles.tags}>{children}</View>
      </View>
      <Icon name="chevron-forward" color="softInk" />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xs },
}));
