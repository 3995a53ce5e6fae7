import { createHash } from "node:crypto";
import { v5 as uuidV5 } from "uuid";

type SeedPart = string | number;

/** Returns a value in [0, 1) that depends only on `seed`, so a day is the same on every load. */
export function getSeededFraction(...seed: SeedPart[]): number {
  return createHash("sha1").update(seed.join("|")).digest().readUInt32BE() / 2 ** 32;
}

export function getSeededInteger(min: number, max: number, ...seed: SeedPart[]): number {
  return min + Math.floor(getSeededFraction(...seed) * (max - min + 1));
}

export function pickSeeded<Item>(items: readonly Item[], ...seed: SeedPart[]): Item {
  const item = items[getSeededInteger(0, items.length - 1, ...seed)];
  if (item === undefined) throw new RangeError(`items is empty for seed ${seed.join("|")}`);
  return item;
}

export function getSeededId(...seed: SeedPart[]): string {
  return uuidV5(seed.join("|"), uuidV5.URL);
}
