import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReturnFormList } from "@/src/components/returns/ReturnFormList";
import { ReturnList } from "@/src/components/returns/ReturnList";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SegmentPills } from "@/src/components/ui/SegmentPills";

const SECTIONS = ["forms", "returns"] as const;

export default function ReturnsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("forms");

  return (
    <ScreenFrame title={t("returns.title")}>
      <ScreenControls>
        <SegmentPills
          label={t("returns.title")}
          options={SECTIONS.map((value) => ({ value, label: t(`returns.sections.${value}`) }))}
          value={section}
          onChange={setSection}
          testID="returns-section"
        />
      </ScreenControls>
      {section === "forms" ? (
        <ReturnFormList onShowReturns={() => setSection("returns")} />
      ) : (
        <ReturnList onShowForms={() => setSection("forms")} />
      )}
    </ScreenFrame>
  );
}
