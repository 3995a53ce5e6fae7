import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ANSWER_KINDS, selectUnreadAlerts } from "@/src/store/alerts/unread-alerts";
import { useAppSelector } from "@/src/store/hooks";

type Props = { subjectId: string };

/** Marks the list row of a record that has an unread alert. */
export function UnreadTag({ subjectId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = useAppSelector(
    (state) => selectUnreadAlerts(state).find((alert) => alert.subject_id === subjectId)?.kind,
  );
  if (!kind) return null;
  return (
    <View style={styles.tag} testID="unread-tag">
      <View style={styles.dot} />
      <Typography variant="micro" color="accent">
        {t(ANSWER_KINDS.includes(kind) ? "alerts.unreadAnswer" : "alerts.unread")}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, space }) => ({
  tag: { flexDirection: "row", alignItems: "center", gap: space.xs },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: corner.pill,
    backgroundColor: color.accent,
  },
}));
