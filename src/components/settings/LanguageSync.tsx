import { useEffect, useEffectEvent } from "react";
import { useSavePreferences } from "@/src/hooks/settings/use-save-preferences";
import { useLocale } from "@/src/hooks/use-locale";
import { useVendor } from "@/src/hooks/use-vendor";

/** Keeps the server's preferred language, which mail and PDFs use, equal to the app's. */
export function LanguageSync() {
  const { language } = useLocale();
  const savedLanguage = useVendor().preferences.language;
  const { submit, isOffline } = useSavePreferences();
  const saveLanguage = useEffectEvent(() => void submit({ language }));

  useEffect(() => {
    if (!isOffline && savedLanguage !== language) saveLanguage();
  }, [isOffline, savedLanguage, language]);

  return null;
}
