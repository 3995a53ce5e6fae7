import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import bwipjs from "bwip-js";

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const BAR_HEIGHT = 100;
const MODULE_WIDTH = 2;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;
const CLIP_HEADER = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const SYMBOLOGIES_BY_LENGTH = { 8: "upce", 12: "upca", 13: "ean13" };

/** Returns one row of luma values with the bars of `barcode` at its center. */
function drawBarcodeRow(barcode: string) {
  // `sbs` holds the widths of the bars and of the spaces between them, in modules.
  const [{ sbs }] = bwipjs.raw(SYMBOLOGIES_BY_LENGTH[barcode.length], barcode);
  const symbol = Buffer.concat(
    sbs.map((width, index) => Buffer.alloc(width * MODULE_WIDTH, index % 2 === 0 ? BLACK : WHITE)),
  );
  const row = Buffer.alloc(FRAME_WIDTH, WHITE);
  symbol.copy(row, (FRAME_WIDTH - symbol.length) / 2);
  return row;
}

/** Returns a Y4M clip of one frame: blank, or showing `barcode`. */
function drawClip(barcode?: string) {
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE);
  if (barcode) {
    const startOffset = (FRAME_WIDTH * (FRAME_HEIGHT - BAR_HEIGHT)) / 2;
    luma.fill(drawBarcodeRow(barcode), startOffset, startOffset + FRAME_WIDTH * BAR_HEIGHT);
  }
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from(CLIP_HEADER), luma, chroma]);
}

/** Chromium rereads the clip for every frame, so overwriting it changes what the camera sees. */
export async function createCameraFeed() {
  const directory = await mkdtemp(join(tmpdir(), "dawnstand-camera-"));
  const clipPath = join(directory, "clip.y4m");
  await writeFile(clipPath, drawClip());

  // The flag "r+" never truncates: a short read would stop the capture.
  const overwriteClip = (clip: Buffer) => writeFile(clipPath, clip, { flag: "r+" });

  return {
    chromiumArgs: [
      "--use-fake-device-for-media-stream",
      // The headless shell opens no camera without it.
      "--use-fake-ui-for-media-stream",
      `--use-file-for-fake-video-capture=${clipPath}`,
    ],
    /** `barcode` is an EAN-13, a UPC-A or a UPC-E, with a valid check digit. */
    showBarcode: (barcode: string) => overwriteClip(drawClip(barcode)),
    hideBarcode: () => overwriteClip(drawClip()),
    remove: () => rm(directory, { recursive: true }),
  };
}

export type CameraFeed = Awaited<ReturnType<typeof createCameraFeed>>;
