import { useTranslation } from "react-i18next";
import { PackingList } from "@/src/components/route/PackingList";
import { TodaysRoute } from "@/src/components/route/TodaysRoute";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function PackingListScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("route.packingList.title")}>
      <TodaysRoute>{(props) => <PackingList {...props} />}</TodaysRoute>
    </ScreenFrame>
  );
}
