import { createContext } from "react";
import { dayTheme } from "@/src/theme";

/** Upper bound on the system font scale. `FixedRegion` lowers it. */
export const MaxFontScaleContext = createContext(dayTheme.maxFontScale);
