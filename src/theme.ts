import type { TextStyle } from "react-native";

/** amber: pending. blue: under way. green: finished. red: failed. grey: draft or offline. */
export type Tone = "amber" | "blue" | "green" | "red" | "grey";

export const FONT_FAMILIES = {
  regular: "NunitoSans_400Regular",
  bold: "NunitoSans_700Bold",
  heavy: "NunitoSans_800ExtraBold",
} as const;

const text = {
  display: { fontFamily: FONT_FAMILIES.heavy, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.heavy, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  // A line height shifts the text of a single-line TextInput on iOS.
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 15 },
  numericInput: { fontFamily: FONT_FAMILIES.heavy, fontSize: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof text;

const metrics = {
  text,
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 },
  corner: { sm: 8, md: 16, lg: 24, pill: 999 },
  size: {
    touch: 44,
    control: 48,
    toggle: 56,
    countRow: 56,
    countField: 72,
    header: 64,
    tabBar: 64,
    disc: 36,
    largeDisc: 88,
    logo: 112,
    smallIcon: 16,
    icon: 20,
    tabIcon: 24,
    largeIcon: 28,
    heroIcon: 40,
    badge: 18,
    border: 1,
    thickBorder: 2,
    bar: 8,
    coverWidth: 40,
    coverHeight: 52,
    textArea: 112,
    chart: 160,
    miniChart: 68,
    map: 240,
  },
  opacity: { pressed: 0.7, disabled: 0.45 },
  /** Upper bounds on the system font scale, and on the size that it gives any text. */
  maxFontScale: 2,
  maxFontSize: 34,
  /** Upper bound on the system font scale inside a fixed-size shape or a `FixedRegion`. */
  maxFixedFontScale: 1.2,
  /** Backgrounds of the initials tile. Each is at least 4.5:1 against `coverInk`. */
  coverFills: ["#33475F", "#A8322E", "#44743F", "#6B4A8F", "#8F6218", "#1F6B70", "#8E3A62"],
  coverInk: "#FFFFFF",
};

type ColorRole =
  | "paper"
  | "sheet"
  | "well"
  | "outline"
  | "ink"
  | "softInk"
  | "accent"
  | "onAccent"
  | "scrim"
  | "transparent";

export type Theme = typeof metrics & {
  scheme: "light" | "dark";
  color: Record<ColorRole, string>;
  tone: Record<Tone, { text: string; fill: string }>;
  shadow: { card: string; raised: string };
};

export const dayTheme: Theme = {
  ...metrics,
  scheme: "light",
  color: {
    paper: "#FAE8D0",
    sheet: "#FFF8EF",
    well: "#F4DCBF",
    outline: "#A07C62",
    ink: "#46271D",
    softInk: "#77503C",
    accent: "#A3432A",
    onAccent: "#FFFFFF",
    scrim: "rgba(43, 19, 10, 0.5)",
    transparent: "transparent",
  },
  tone: {
    amber: { text: "#7A4A00", fill: "#FFE7B8" },
    blue: { text: "#24528F", fill: "#DDE9F8" },
    green: { text: "#22612F", fill: "#D9EFD9" },
    red: { text: "#962A26", fill: "#FADAD5" },
    grey: { text: "#5C5249", fill: "#EBE3D8" },
  },
  shadow: {
    card: "0 2px 8px rgba(119, 80, 60, 0.1)",
    raised: "0 0 16px rgba(119, 80, 60, 0.2)",
  },
};

export const nightTheme: Theme = {
  ...metrics,
  scheme: "dark",
  color: {
    paper: "#1F1512",
    sheet: "#2E201B",
    well: "#3D2B24",
    outline: "#876B5B",
    ink: "#F9EAD9",
    softInk: "#CDB09A",
    accent: "#F29A72",
    onAccent: "#2B130A",
    scrim: "rgba(0, 0, 0, 0.65)",
    transparent: "transparent",
  },
  tone: {
    amber: { text: "#FFD48A", fill: "#4A3510" },
    blue: { text: "#A9CAF5", fill: "#1E334F" },
    green: { text: "#A5DDAE", fill: "#1E3D26" },
    red: { text: "#F7B0A8", fill: "#52221F" },
    grey: { text: "#D2C7BC", fill: "#403731" },
  },
  shadow: {
    card: "0 2px 8px rgba(0, 0, 0, 0.2)",
    raised: "0 0 16px rgba(0, 0, 0, 0.45)",
  },
};

export type ForegroundColor = "ink" | "softInk" | "accent" | "onAccent" | Tone;

export function getForegroundColor(theme: Theme, name: ForegroundColor): string {
  switch (name) {
    case "ink":
    case "softInk":
    case "accent":
    case "onAccent":
      return theme.color[name];
    default:
      return theme.tone[name].text;
  }
}
