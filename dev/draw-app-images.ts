// Draws the icon, the adaptive icon and the splash image into assets/images.
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { findChromium } from "./chromium/find-chromium.ts";

const TERRACOTTA = "#A3432A";
const APRICOT = "#F29A72";
const CREAM = "#FFF8EF";
const GOLD = "#FFD48A";

const RAY_ANGLES = [-68, -34, 0, 34, 68];
const STRIPE_FILLS = [CREAM, APRICOT, CREAM, APRICOT, CREAM];

function drawRay(angle: number): string {
  return `<path d="M0 -31V-38" transform="rotate(${angle} 0 -4)" stroke="${GOLD}" />`;
}

function drawAwningStripe(fill: string, index: number): string {
  const topX = -27.5 + 11 * index;
  const bottomX = -35 + 14 * index;
  return `<path d="M${topX} -1h11L${bottomX + 14} 12a7 7 0 0 1 -14 0Z" fill="${fill}" />`;
}

/** The sun rising over a kiosk's awning and two lines of print, centred in 100 by 100 units. */
function drawMark(scale: number): string {
  return `<g transform="scale(${scale})" stroke-width="4.5" stroke-linecap="round">
    ${RAY_ANGLES.map(drawRay).join("")}
    <path d="M-20 -4a20 20 0 0 1 40 0Z" fill="${GOLD}" />
    ${STRIPE_FILLS.map(drawAwningStripe).join("")}
    <path d="M-24 27H24M-14 36H14" stroke="${CREAM}" />
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${TERRACOTTA}" />`;
}

const IMAGES = [
  { name: "icon", size: 1024, content: drawBackground(0) + drawMark(0.88) },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  { name: "adaptive-icon", size: 1024, content: drawMark(0.62) },
  { name: "splash", size: 640, content: drawBackground(50) + drawMark(0.8) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, content } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="-50 -50 100 100">${content}</svg>`);
  const path = fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
