import type { ReactNode } from "react";
import { MaxFontScaleContext } from "@/src/context/MaxFontScaleContext";
import { useTheme } from "@/src/hooks/use-theme";

type Props = { children: ReactNode };

/** Limits the font scale of content that does not scroll, so that it leaves room for the list. */
export function FixedRegion({ children }: Props) {
  const { maxFixedFontScale } = useTheme();
  return <MaxFontScaleContext value={maxFixedFontScale}>{children}</MaxFontScaleContext>;
}
