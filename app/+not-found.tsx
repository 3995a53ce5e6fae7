import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StandaloneScreen } from "@/src/components/shell/StandaloneScreen";
import { EmptyView } from "@/src/components/ui/EmptyView";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <EmptyView
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => router.replace("/") }}
        testID="not-found"
      />
    </StandaloneScreen>
  );
}
