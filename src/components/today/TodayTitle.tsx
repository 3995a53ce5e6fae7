import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PointOfSalePicker } from "@/src/components/points-of-sale/PointOfSalePicker";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { capitalizeText } from "@/src/i18n/formatters";

/** A longer name is set smaller and wraps, because its end may be all that tells two stands apart. */
const MAX_TITLE_LENGTH = 18;

export function TodayTitle() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { pointOfSale } = useSelectedPointOfSale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = (
    <Typography variant="caption" testID="today-date">
      {capitalizeText(formatDate(today, "long"))}
    </Typography>
  );

  if (!pointOfSale) {
    return (
      <>
        {date}
        <Typography role="heading" variant="title" testID="screen-title">
          {t("common.tabs.today")}
        </Typography>
      </>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint={t("today.changePointOfSale")}
        onPress={() => setIsPickerOpen(true)}
      >
        {date}
        <View style={styles.row}>
          <Typography
            variant={pointOfSale.name.length > MAX_TITLE_LENGTH ? "strong" : "title"}
            style={styles.name}
            testID="today-point-of-sale"
          >
            {pointOfSale.name}
          </Typography>
          <Icon name="chevron-down" />
        </View>
      </Touchable>
      <PointOfSalePicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  name: { flexShrink: 1 },
}));
