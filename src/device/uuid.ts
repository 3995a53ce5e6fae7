import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto` global, so the random bytes come from expo-crypto. */
export function createUuid(): string {
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
