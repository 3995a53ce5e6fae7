import type { NewsItem } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UnreadTag } from "@/src/components/alerts/UnreadTag";
import { Icon } from "@/src/components/ui/Icon";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useClock } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { NewsTopicDisc } from "./NewsTopicDisc";

type Props = { item: NewsItem; hasExcerpt?: boolean };

export const NewsRow = memo(function NewsRow({ item, hasExcerpt }: Props) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { now } = useClock();
  const styles = useStyles();

  return (
    <Panel
      isCompact
      onPress={() => router.navigate(`/news/${item.id}`)}
      style={styles.row}
      testID="news-row"
    >
      <NewsTopicDisc topic={item.topic} />
      <View style={styles.texts}>
        <Typography variant="strong" numberOfLines={3}>
          {item.title}
        </Typography>
        {hasExcerpt && item.body !== "" && (
          <Typography variant="caption" color="ink" numberOfLines={2}>
            {item.body}
          </Typography>
        )}
        <Typography variant="caption">
          {`${t(`news.topics.${item.topic}`)} · ${formatTimeAgo(item.published_at, now)}`}
        </Typography>
        <UnreadTag subjectId={item.id} />
      </View>
      <Icon name="chevron-forward" color="softInk" />
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
}));
