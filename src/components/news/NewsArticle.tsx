import type { NewsItem } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { capitalizeText } from "@/src/i18n/formatters";
import { NewsTopicDisc } from "./NewsTopicDisc";

type Props = { item: NewsItem };

export function NewsArticle({ item }: Props) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormatters();
  const styles = useStyles();
  const date = capitalizeText(formatInstantDate(item.published_at, "long"));

  return (
    <Panel testID="news-article">
      <View style={styles.byline}>
        <NewsTopicDisc topic={item.topic} />
        <View style={styles.bylineTexts}>
          <Typography variant="overline">{t(`news.topics.${item.topic}`)}</Typography>
          <Typography variant="caption">{`${date} · ${formatTime(item.published_at)}`}</Typography>
        </View>
      </View>
      <Typography role="heading" variant="title" selectable>
        {item.title}
      </Typography>
      {item.body !== "" && <Typography selectable>{item.body}</Typography>}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  byline: { flexDirection: "row", alignItems: "center", gap: space.md },
  bylineTexts: { flex: 1 },
}));
