import { createContext } from "react";
import type { Formatters } from "@/src/i18n/formatters";

export const FormattersContext = createContext<Formatters | null>(null);
