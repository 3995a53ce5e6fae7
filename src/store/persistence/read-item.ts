import type { StorageServices } from "./storage-keys";

const READ_ATTEMPT_COUNT = 2;

/** Do not log it: `key` holds the vendor's id. Each failed read has been logged already. */
export class UnreadableItemError extends Error {
  constructor(readonly key: string) {
    super(`storage.getItem failed ${READ_ATTEMPT_COUNT} times for one key`);
  }
}

/** For the cache. Resolves to null when the value is missing, and undefined when it is unreadable. */
export async function readOptionalItem(
  { logger, storage }: StorageServices,
  key: string,
): Promise<string | null | undefined> {
  for (let attempt = 0; attempt < READ_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await storage.getItem(key);
    } catch (error) {
      logger.logError("Failed to read a stored value.", error);
    }
  }
  return undefined;
}

/** Resolves to null when the value is missing. An unreadable one rejects, so it is not overwritten. */
export async function readItem(services: StorageServices, key: string): Promise<string | null> {
  const text = await readOptionalItem(services, key);
  if (text === undefined) throw new UnreadableItemError(key);
  return text;
}
