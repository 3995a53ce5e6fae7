import dayjs from "dayjs";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { FormattersContext } from "@/src/context/FormattersContext";
import { useToday } from "@/src/hooks/use-clock";
import { useLocale } from "@/src/hooks/use-locale";
import { i18n } from "@/src/i18n";
import { createFormatters } from "@/src/i18n/formatters";
import { useAppSelector } from "@/src/store/hooks";
import { selectVendor } from "@/src/store/session/slice";

// The signed-out screens show no amount or time. XXX is ISO 4217 for "no currency".
const SIGNED_OUT_DISTRIBUTOR = { currency: "XXX", time_zone: "UTC" };

type Props = { children: ReactNode };

export function LocalizationProvider({ children }: Props) {
  const { language, locale } = useLocale();
  const distributor = useAppSelector(selectVendor)?.distributor ?? SIGNED_OUT_DISTRIBUTOR;
  const { currency, time_zone: timeZone } = distributor;
  const currentYear = dayjs(useToday()).year();

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  const formatters = useMemo(
    () => createFormatters({ language, locale, currency, timeZone, currentYear }),
    [language, locale, currency, timeZone, currentYear],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
