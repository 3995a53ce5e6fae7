import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

export function UnavailableMap() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.area} testID="map-unavailable">
      <Icon name="map-outline" color="softInk" size="large" />
      <Typography color="softInk" align="center">
        {t("maps.unavailable")}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, space }) => ({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xl,
    backgroundColor: color.well,
  },
}));
