import type { RouteMapStop } from "@/src/context/maps";
import type { Theme } from "@/src/theme";

export function getStopColors(
  { color, tone }: Theme,
  state: RouteMapStop["state"],
): { fill: string; text: string } {
  switch (state) {
    case "delivered":
      return { fill: tone.green.text, text: tone.green.fill };
    case "next":
      return { fill: color.accent, text: color.onAccent };
    case "pending":
      return { fill: color.sheet, text: color.ink };
  }
}
