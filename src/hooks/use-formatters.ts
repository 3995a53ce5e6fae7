import { useContext } from "react";
import { FormattersContext } from "@/src/context/FormattersContext";
import type { Formatters } from "@/src/i18n/formatters";

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error("useFormatters requires a LocalizationProvider ancestor");
  return formatters;
}
