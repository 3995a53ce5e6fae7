import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { InactiveCarts } from "./InactiveCarts";

export function EmptyCart() {
  const { t } = useTranslation();
  const openSearch = useOpenScreen("search");
  const styles = useStyles();
  return (
    <ScrollBody>
      <InactiveCarts />
      <View>
        <EmptyView
          icon="cart-outline"
          title={t("orders.cart.empty.title")}
          message={t("orders.cart.empty.message")}
          action={{ label: t("products.title"), onPress: openSearch }}
        />
        <PillButton
          label={t("orders.cart.empty.suggestions")}
          variant="text"
          onPress={() => router.navigate("/suggestions")}
          style={styles.secondaryAction}
          testID="cart-suggestions"
        />
      </View>
    </ScrollBody>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  secondaryAction: { alignSelf: "center", marginTop: -space.xl },
}));
