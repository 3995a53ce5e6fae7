import { describe, expect, test } from "vitest";
import { dayTheme, nightTheme } from "@/src/theme";

const WCAG_AA_CONTRAST = 4.5;
const WCAG_NON_TEXT_CONTRAST = 3;

function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectReadable(text: string, background: string, minContrast = WCAG_AA_CONTRAST) {
  const luminances = [getLuminance(text), getLuminance(background)];
  const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  expect(contrast, `${text} on ${background}`).toBeGreaterThanOrEqual(minContrast);
}

describe.each([dayTheme, nightTheme])(
  "the $scheme theme",
  ({ color, tone, coverFills, coverInk }) => {
    test.each(["paper", "sheet", "well"])("every text colour is readable on %s", (surface) => {
      const toneTexts = Object.values(tone).map(({ text }) => text);
      for (const text of [color.ink, color.softInk, color.accent, ...toneTexts]) {
        expectReadable(text, color[surface]);
      }
    });

    test.each(["paper", "sheet"])("a field's outline is visible on %s", (surface) => {
      expectReadable(color.outline, color[surface], WCAG_NON_TEXT_CONTRAST);
    });

    test("each tone's text is readable on its fill", () => {
      for (const { text, fill } of Object.values(tone)) expectReadable(text, fill);
    });

    test("onAccent is readable on accent", () => {
      expectReadable(color.onAccent, color.accent);
    });

    test("initials are readable on every cover fill", () => {
      for (const fill of coverFills) expectReadable(coverInk, fill);
    });
  },
);
