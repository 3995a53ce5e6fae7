import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoicePill } from "@/src/components/ui/ChoicePill";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { useRecentSearches } from "@/src/hooks/search/use-recent-searches";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { onSelect: (text: string) => void };

export function RecentSearches({ onSelect }: Props) {
  const { t } = useTranslation();
  const { searches, clearSearches } = useRecentSearches();
  const styles = useStyles();
  if (searches.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t("products.recentSearches")}
        action={{ label: t("products.clearRecent"), onPress: clearSearches }}
      />
      <View style={styles.pills}>
        {searches.map((text) => (
          <ChoicePill
            key={text}
            label={text}
            icon="time-outline"
            onPress={() => onSelect(text)}
            style={styles.pill}
            testID="search-recent"
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  pill: { maxWidth: "100%" },
}));
