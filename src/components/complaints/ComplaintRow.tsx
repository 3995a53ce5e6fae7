import type { SubscriberComplaint } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UnreadTag } from "@/src/components/alerts/UnreadTag";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ComplaintStateTag } from "./ComplaintStateTag";

type Props = { complaint: SubscriberComplaint; now: Date };

export const ComplaintRow = memo(function ComplaintRow({ complaint, now }: Props) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { id, product, state, subscriber, last_message: lastMessage } = complaint;
  const lineStyle = [styles.line, isLargeText && styles.wrapping];

  function getPreview(): string {
    if (!lastMessage) return subscriber.address;
    const { author, body } = lastMessage;
    if (author === "subscriber") return body;
    return t("subscriberComplaints.preview", { author: t(`messages.authors.${author}`), body });
  }

  return (
    <Panel
      isCompact
      onPress={() => router.navigate(`/complaint/${id}`)}
      style={styles.row}
      testID="complaint-row"
    >
      <CoverTile title={product.title} coverUrl={product.cover_url} />
      <View style={styles.texts}>
        <View style={lineStyle}>
          <Typography variant="strong" numberOfLines={1} style={styles.flexible}>
            {subscriber.name}
          </Typography>
          <ComplaintStateTag state={state} />
        </View>
        <View style={lineStyle}>
          <Typography variant="caption" numberOfLines={1} style={styles.title}>
            {product.title}
          </Typography>
          <Typography variant="caption" style={styles.edition}>
            {t("common.edition", { edition: product.edition })}
          </Typography>
          <Typography variant="caption" style={styles.time}>
            {formatTimeAgo(lastMessage?.sent_at ?? complaint.created_at, now)}
          </Typography>
        </View>
        <Typography variant={state === "new" ? "label" : "caption"} numberOfLines={2}>
          {getPreview()}
        </Typography>
        <UnreadTag subjectId={id} />
      </View>
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  line: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  wrapping: { flexWrap: "wrap" },
  flexible: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  edition: { flexGrow: 1, flexShrink: 0 },
  time: { flexShrink: 0 },
}));
