import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FixedRegion } from "./FixedRegion";
import { RoundButton } from "./RoundButton";
import { Typography } from "./Typography";

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a larger title and no back button. */
  isTabRoot?: boolean;
  /** Replaces the title and the subtitle. */
  titleContent?: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, isTabRoot, titleContent, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <FixedRegion>
      <View style={styles.header}>
        {!isTabRoot && (
          <RoundButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={() => (router.canGoBack() ? router.back() : router.replace("/"))}
            testID="screen-back"
          />
        )}
        <View style={styles.titles}>
          {titleContent ?? (
            <>
              <Typography
                role="heading"
                variant={isTabRoot ? "title" : "heading"}
                numberOfLines={2}
                testID="screen-title"
              >
                {title}
              </Typography>
              {subtitle ? (
                <Typography variant="caption" numberOfLines={2}>
                  {subtitle}
                </Typography>
              ) : null}
            </>
          )}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  header: {
    minHeight: size.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
  actions: { maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: space.sm },
}));
