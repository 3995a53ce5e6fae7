import { createContext } from "react";
import { dayTheme } from "@/src/theme";

export const ThemeContext = createContext(dayTheme);
