import { LANGUAGES } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectSettings, settingsChanged } from "@/src/store/settings";

export function DisplaySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const systemOption = { value: "system", label: t("settings.followPhone") } as const;

  return (
    <>
      <GroupTitle title={t("settings.language.title")} />
      <SegmentPills
        label={t("settings.language.title")}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) })),
        ]}
        value={settings.language ?? "system"}
        onChange={(value) =>
          dispatch(settingsChanged({ language: value === "system" ? null : value }))
        }
        testID="settings-language"
      />
      <GroupTitle title={t("settings.theme.title")} />
      <SegmentPills
        label={t("settings.theme.title")}
        options={[
          systemOption,
          { value: "day", label: t("settings.theme.day"), icon: "sunny-outline" },
          { value: "night", label: t("settings.theme.night"), icon: "moon-outline" },
        ]}
        value={settings.theme}
        onChange={(theme) => dispatch(settingsChanged({ theme }))}
        testID="settings-theme"
      />
    </>
  );
}
