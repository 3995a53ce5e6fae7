/** A logger that records its entries, oldest first. */
export function createInMemoryLogger() {
  const entries: { message: string; error: unknown }[] = [];
  return {
    entries,
    logError: (message: string, error: unknown) => void entries.push({ message, error }),
  };
}
