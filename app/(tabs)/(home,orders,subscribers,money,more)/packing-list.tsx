import { useTranslation } from "react-i18next";
import { CurrentRoute } from "@/src/components/route/CurrentRoute";
import { PackingList } from "@/src/components/route/PackingList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function PackingListScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("route.packingList.title")}>
      <CurrentRoute>{(props) => <PackingList {...props} />}</CurrentRoute>
    </ScreenFrame>
  );
}
