import type { KeyValueStorage, Services } from "@/src/context/services";

/**
 * The first segment of a storage key, which decides when the value is deleted:
 * `device` never, `cache` whenever a session ends, `input` at the vendor's own sign-out
 * (except the selected point of sale), and `outbox` only once the write is sent or discarded.
 */
export type StorageScope = "device" | "cache" | "input" | "outbox";

export type StorageServices = Pick<Services, "logger" | "storage">;

export const CACHE_PREFIX = "cache/";

export function getKeyPrefix(scope: StorageScope, vendorId: string | undefined): string {
  return scope === "device" ? "device/" : `${scope}/${vendorId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export async function removePrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await removeKeys(storage, await listKeys(storage, prefix));
}
