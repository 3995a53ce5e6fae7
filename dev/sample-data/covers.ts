import { findPublication } from "./publications.ts";
import { getSeededFraction, pickSeeded } from "./seeded-random.ts";

const PALETTES = [
  { dark: "#2F4460", light: "#F2C14E" },
  { dark: "#A5302F", light: "#F7D9B0" },
  { dark: "#47753F", light: "#E6EFA9" },
  { dark: "#65468C", light: "#F4B9CB" },
  { dark: "#94621B", light: "#FBE7B2" },
  { dark: "#1F6F78", light: "#BDE8DF" },
  { dark: "#33302E", light: "#F08A5D" },
] as const;

type Palette = (typeof PALETTES)[number];

function escapeXml(text: string): string {
  return text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function drawMasthead(title: string, fontFamily: string): string {
  const words = title.split(" ");
  const middleIndex = Math.ceil(words.length / 2);
  const lines = [words.slice(0, middleIndex).join(" "), words.slice(middleIndex).join(" ")].filter(
    Boolean,
  );
  const fontSize = Math.min(21, 160 / Math.max(...lines.map((line) => line.length)));
  const firstBaseline = lines.length === 1 ? 36 : 25;
  return lines
    .map(
      (line, index) =>
        `<text x="60" y="${firstBaseline + index * 21}" text-anchor="middle" fill="#FFF"
           font-family="${fontFamily}" font-weight="bold" font-size="${fontSize}">${escapeXml(line)}</text>`,
    )
    .join("");
}

function drawFrontPage({ dark, light }: Palette, variation: number): string {
  const [photoX, columnX] = variation < 0.5 ? [8, 76] : [50, 8];
  const columnLines = [90, 99, 108, 117, 126, 135, 144].map(
    (y) => `<rect x="${columnX}" y="${y}" width="36" height="4" fill="#A9A296"/>`,
  );
  return `<rect y="56" width="120" height="104" fill="#EDE7DA"/>
    <rect x="8" y="63" width="104" height="8" fill="#2B2724"/>
    <rect x="8" y="75" width="${50 + variation * 50}" height="8" fill="#2B2724"/>
    <rect x="${photoX}" y="90" width="62" height="58" fill="${light}"/>
    <path d="M${photoX} 148v-20h12v-18h14v26h10v-16h14v10h12v18z" fill="${dark}"/>
    ${columnLines.join("")}`;
}

function drawMagazineArt({ light }: Palette, variation: number): string {
  return `<circle cx="${32 + variation * 56}" cy="92" r="25" fill="${light}"/>
    <path d="M0 132Q${variation * 120} 84 120 124V160H0z" fill="#FFF" opacity="0.3"/>
    <path d="M0 122Q60 156 120 112V160H0z" fill="#000" opacity="0.3"/>
    <rect x="8" y="146" width="52" height="5" fill="#FFF"/>`;
}

/** Returns an SVG cover. A publication keeps its colours; the picture varies by edition. */
export function drawCover(title: string, edition: number): string {
  const palette = pickSeeded(PALETTES, title);
  const variation = getSeededFraction(title, edition);
  const isNewspaper = findPublication(title)?.frequency === "daily";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="160" viewBox="0 0 120 160">
    <rect width="120" height="160" fill="${palette.dark}"/>
    ${isNewspaper ? drawFrontPage(palette, variation) : drawMagazineArt(palette, variation)}
    ${drawMasthead(title, isNewspaper ? "serif" : "sans-serif")}
  </svg>`;
}
