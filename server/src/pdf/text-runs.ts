import { createRequire } from "node:module";
import type { Bidi } from "bidi-js";

export type FontWeight = "400Regular" | "700Bold";

interface FontFamily {
  paths: Record<FontWeight, string>;
  isRightToLeft?: boolean;
}

/** Consecutive characters of a line that one font draws. */
interface TextRun {
  family: FontFamily;
  text: string;
}

const require = createRequire(import.meta.url);

function resolveFontPaths(packageName: string, familyName: string): FontFamily["paths"] {
  const resolvePath = (weight: FontWeight) =>
    require.resolve(`@expo-google-fonts/${packageName}/${weight}/${familyName}_${weight}.ttf`);
  return { "400Regular": resolvePath("400Regular"), "700Bold": resolvePath("700Bold") };
}

// pdfkit's built-in fonts cover only Windows-1252 and drop other letters without an error.
const BASE_FAMILY: FontFamily = { paths: resolveFontPaths("noto-sans", "NotoSans") };

// pdfkit has no font fallback. A font file is read only when a document selects that font.
const FALLBACK_FAMILIES: (FontFamily & { pattern: RegExp })[] = [
  {
    pattern: /\p{Script_Extensions=Arabic}/u,
    paths: resolveFontPaths("noto-sans-arabic", "NotoSansArabic"),
    isRightToLeft: true,
  },
  {
    pattern: /\p{Script=Hebrew}/u,
    paths: resolveFontPaths("noto-sans-hebrew", "NotoSansHebrew"),
    isRightToLeft: true,
  },
  {
    pattern: /(?![\d#*©®™])\p{Emoji}|\u20E3/u,
    paths: resolveFontPaths("noto-emoji", "NotoEmoji"),
  },
  {
    // Han, then arrows and other symbols, CJK punctuation and kana, and full-width forms.
    pattern: /[\p{Script=Han}\u2190-\u2199\u2213-\u22FF\u2460-\u27BF\u3000-\u30FF\uFF00-\uFFEF]/u,
    paths: resolveFontPaths("noto-sans-sc", "NotoSansSC"),
  },
];

// bidi-js declares a default export, but its CommonJS entry exports the function itself.
const createBidi = require("bidi-js") as () => Bidi;
const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

function findFontFamily(text: string): FontFamily {
  return FALLBACK_FAMILIES.find(({ pattern }) => pattern.test(text)) ?? BASE_FAMILY;
}

export function splitIntoGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Returns the graphemes of `line` from left to right, with right-to-left brackets mirrored. */
function listGraphemesInVisualOrder(line: string): string[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const mirroredByIndex = bidi.getMirroredCharactersMap(line, embedding.levels);
  const graphemesByIndex = new Map<number, string>();
  for (const { index, segment } of graphemeSegmenter.segment(line)) {
    graphemesByIndex.set(index, mirroredByIndex.get(index) ?? segment);
  }
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => graphemesByIndex.get(index) ?? []);
}

/** Returns the runs of `line` from left to right. */
export function splitIntoRuns(line: string): TextRun[] {
  if (findFontFamily(line) === BASE_FAMILY) return [{ family: BASE_FAMILY, text: line }];

  const runs: TextRun[] = [];
  for (const grapheme of listGraphemesInVisualOrder(line)) {
    const family = findFontFamily(grapheme);
    const run = runs.at(-1);
    if (run?.family !== family) runs.push({ family, text: grapheme });
    // pdfkit takes a right-to-left word in reading order, joins its letters and then reverses it.
    else run.text = family.isRightToLeft ? grapheme + run.text : run.text + grapheme;
  }
  return runs;
}
