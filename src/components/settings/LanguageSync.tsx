import { useEffect, useEffectEvent } from "react";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useLocale } from "@/src/hooks/use-locale";
import { useVendor } from "@/src/hooks/use-vendor";
import { preferenceWrite } from "@/src/store/session/preference-write";

/** Keeps the server's preferred language, which mail and PDFs use, equal to the app's. */
export function LanguageSync() {
  const { language } = useLocale();
  const savedLanguage = useVendor().preferences.language;
  const { submit, isOffline } = useOnlineWrite(preferenceWrite, "language");
  const saveLanguage = useEffectEvent(() => void submit(() => ({ language })));

  useEffect(() => {
    if (!isOffline && savedLanguage !== language) saveLanguage();
  }, [isOffline, savedLanguage, language]);

  return null;
}
