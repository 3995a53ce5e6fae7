import { useLocales } from "expo-localization";
import { resolveLocale } from "@/src/i18n/resolve-locale";
import { useAppSelector } from "@/src/store/hooks";
import { selectSettings } from "@/src/store/settings";

export function useLocale() {
  const chosenLanguage = useAppSelector((state) => selectSettings(state).language);
  return resolveLocale(chosenLanguage, useLocales());
}
