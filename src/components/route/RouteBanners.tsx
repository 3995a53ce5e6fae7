import { router } from "expo-router";
import { ScrollView, useWindowDimensions } from "react-native";
import { useGetNewsInfiniteQuery } from "@/src/api/news";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useClock } from "@/src/hooks/use-clock";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { isRouteBanner } from "@/src/utils/route/is-route-banner";

/** One row that scrolls sideways, so that several banners take no more height from the stops. */
export function RouteBanners() {
  const clock = useClock();
  const { space } = useTheme();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const { currentData } = useGetNewsInfiniteQuery({ topic: "delivery" });
  const banners = usePageItems(currentData).filter((item) => isRouteBanner(item, clock));
  if (banners.length === 0) return null;

  // Among several banners, each leaves the edge of the next one in view.
  const width = windowWidth - 2 * space.lg - (banners.length > 1 ? space.xxl : 0);
  return (
    <FixedRegion>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.sm}
        decelerationRate="fast"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {banners.map(({ id, title }) => (
          <Touchable
            key={id}
            onPress={() => router.navigate(`/news/${id}`)}
            style={[styles.banner, { width }]}
            testID="route-banner"
          >
            <Icon name="megaphone-outline" color="amber" />
            <Typography variant="label" color="amber" numberOfLines={2} style={styles.title}>
              {title}
            </Typography>
          </Touchable>
        ))}
      </ScrollView>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ corner, size, space, tone }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  banner: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: tone.amber.fill,
  },
  title: { flex: 1 },
}));
