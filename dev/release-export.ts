import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { z } from "zod";
import { PROJECT_ROOT } from "./child-processes.ts";
import { runTool } from "./run-tool.ts";

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, ".cache/release");

export const PLATFORMS = ["android", "ios"] as const;

// The Hermes compiler is not published for Linux on Arm.
export const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});
const assetMapSchema = z.record(z.string(), z.object({ name: z.string() }));
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readOutput<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  return schema.parse(JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), "utf8")));
}

export async function exportRelease(): Promise<void> {
  const args = [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    "--source-maps",
    "--dump-assetmap",
    "--max-workers=2",
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  await runTool("expo", args, { env: { EXPO_PUBLIC_API_URL: "https://api.dawnstand.example" } });
}

/** Describes what `exportRelease` wrote for `platform`. */
export async function readReleaseBundle(platform: (typeof PLATFORMS)[number]) {
  const { fileMetadata } = await readOutput("metadata.json", metadataSchema);
  const { bundle, assets } = fileMetadata[platform];
  const assetsByHash = await readOutput("assetmap.json", assetMapSchema);
  const { sources } = await readOutput(`${bundle}.map`, sourceMapSchema);
  const fonts = assets
    .filter(({ ext }) => ext === "ttf")
    .map(({ path }) => ({
      name: assetsByHash[basename(path)]?.name,
      path: join(OUTPUT_DIRECTORY, path),
    }));
  return { path: join(OUTPUT_DIRECTORY, bundle), sources, fonts };
}
