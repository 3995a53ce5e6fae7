import { Image } from "expo-image";
import { memo, useState } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { getCoverFillIndex, getTitleInitials } from "@/src/utils/ui/cover-fallback";
import { Typography } from "./Typography";

type Props = { title: string; coverUrl: string | null; testID?: string };

export const CoverTile = memo(function CoverTile({ title, coverUrl, testID }: Props) {
  const { coverFills } = useTheme();
  const styles = useStyles();
  // Holds the URL, not a flag, because a recycled row receives another cover.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const backgroundColor = coverFills[getCoverFillIndex(title, coverFills.length)];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]} testID={testID}>
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          source={coverUrl}
          recyclingKey={coverUrl}
          accessibilityLabel={title}
          onError={() => setFailedUrl(coverUrl)}
          style={styles.image}
        />
      ) : (
        <View style={styles.fallback}>
          <Typography variant="label" allowFontScaling={false} style={styles.initials}>
            {getTitleInitials(title)}
          </Typography>
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ corner, coverInk, opacity, size, space }) => ({
  tile: {
    width: size.coverWidth,
    height: size.coverHeight,
    borderRadius: corner.sm,
    overflow: "hidden",
  },
  image: { flex: 1 },
  fallback: { gap: space.xs, padding: space.xs },
  initials: { color: coverInk },
  line: { height: size.thickBorder, backgroundColor: coverInk, opacity: opacity.disabled },
  shortLine: { width: "60%" },
}));
