import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import logo from "@/assets/images/splash.png";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

export function BrandHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Image source={logo} accessibilityLabel={t("common.appName")} style={styles.logo} />
      <Typography role="heading" variant="display">
        {t("common.appName")}
      </Typography>
      <Typography color="softInk" align="center">
        {t("signIn.tagline")}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  header: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xxxl,
    paddingVertical: space.sm,
  },
  logo: { width: size.logo, height: size.logo, marginBottom: space.sm },
}));
