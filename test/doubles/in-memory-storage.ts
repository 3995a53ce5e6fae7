const countBytes = (text = "") => Buffer.byteLength(text);

/** A key-value storage with Android's default capacity. It stores UTF-8, as SQLite does. */
export function createInMemoryStorage() {
  const values = new Map<string, string>();
  const readFailureCounts = new Map<string, number>();
  const storage = {
    values,
    capacityBytes: 6 * 1024 * 1024,
    countUsedBytes: () => [...values.values()].reduce((sum, text) => sum + countBytes(text), 0),
    listKeys: (prefix: string) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    failReads: (key: string, failureCount = Infinity) => readFailureCounts.set(key, failureCount),
    restoreReads: () => readFailureCounts.clear(),

    async getItem(key: string) {
      const failureCount = readFailureCounts.get(key);
      if (!failureCount) return values.get(key) ?? null;
      readFailureCounts.set(key, failureCount - 1);
      throw new Error("disk I/O error");
    },
    // AsyncStorage promises no order of keys.
    getAllKeys: async () => [...values.keys()].reverse(),
    removeItem: async (key: string) => void values.delete(key),
    async setItem(key: string, text: string) {
      const addedBytes = countBytes(text) - countBytes(values.get(key));
      if (storage.countUsedBytes() + addedBytes > storage.capacityBytes) {
        throw new Error("database or disk is full");
      }
      values.set(key, Buffer.from(text).toString());
    },
  };
  return storage;
}
