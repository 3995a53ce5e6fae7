import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/Icon";
import { Typography } from "@/src/components/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { SyncStatus } from "@/src/store/outbox/entry";

const APPEARANCES = {
  unsaved: { icon: "create-outline", color: "accent" },
  waiting: { icon: "time-outline", color: "amber" },
  sent: { icon: "checkmark-done", color: "green" },
  not_sent: { icon: "alert-circle-outline", color: "red" },
} as const;

type Props = { status: SyncStatus | "unsaved"; testID?: string };

export function SyncStatusLabel({ status, testID }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size="small" />
      <Typography variant="micro" color={color} testID={testID}>
        {t(`dailyLogs.status.${status}`)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
}));
