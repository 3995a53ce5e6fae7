import { useTranslation } from "react-i18next";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { Notice } from "@/src/components/ui/Notice";
import { useServices } from "@/src/context/ServicesContext";
import { useOpenWebPage } from "@/src/hooks/use-open-web-page";
import { useAppSelector } from "@/src/store/hooks";
import { selectWaitingCount } from "@/src/store/outbox/slice";
import { StandaloneScreen } from "./StandaloneScreen";

/** Replaces the signed-in screens of an outdated app. The store keeps sending the outbox. */
export function UpdateScreen() {
  const { t } = useTranslation();
  const { updateUrl } = useServices();
  const openWebPage = useOpenWebPage();
  const waitingCount = useAppSelector(selectWaitingCount);
  const action = updateUrl
    ? { label: t("about.update.action"), onPress: () => openWebPage(updateUrl) }
    : undefined;

  return (
    <StandaloneScreen>
      <EmptyView
        icon="cloud-download-outline"
        title={t("about.update.title")}
        message={t("about.update.message")}
        action={action}
        testID="update-screen"
      />
      {waitingCount > 0 && (
        <Notice
          tone="blue"
          icon="cloud-upload-outline"
          text={t("outbox.waiting", { count: waitingCount })}
          detail={t("outbox.waitingDetail")}
          testID="update-waiting"
        />
      )}
    </StandaloneScreen>
  );
}
