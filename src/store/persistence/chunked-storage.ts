import { readOptionalItem } from "./read-item";
import { listKeys, removeKeys, type StorageServices } from "./storage-keys";

/** At most 750 kB of UTF-8. Android's AsyncStorage cannot read a value of about 2 MB. */
const CHUNK_LENGTH = 250_000;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores JSON texts of any length under `<prefix><chunk index>/<name>`. An interrupted write
 * leaves a truncated text, which fails to parse, and never a mix of two texts.
 */
export class ChunkedStorage {
  private readonly chunkCounts = new Map<string, number>();

  constructor(
    private readonly services: StorageServices,
    private readonly prefix: string,
  ) {}

  /** Returns each text by name: null for a missing chunk and undefined for an unreadable one. */
  async readAll(): Promise<Map<string, string | null | undefined>> {
    for (const key of await listKeys(this.services.storage, this.prefix)) {
      const [index, ...nameSegments] = key.slice(this.prefix.length).split("/");
      const name = nameSegments.join("/");
      this.chunkCounts.set(name, Math.max(this.chunkCounts.get(name) ?? 0, Number(index) + 1));
    }
    const names = [...this.chunkCounts.keys()];
    return new Map(
      await Promise.all(names.map(async (name) => [name, await this.read(name)] as const)),
    );
  }

  async write(name: string, text: string): Promise<void> {
    const chunks = splitIntoChunks(text);
    await removeKeys(this.services.storage, this.getChunkKeys(name).slice(1));
    this.chunkCounts.set(name, chunks.length);
    for (const [index, chunk] of chunks.entries()) {
      await this.services.storage.setItem(this.getChunkKey(name, index), chunk);
    }
  }

  async remove(name: string): Promise<void> {
    await removeKeys(this.services.storage, this.getChunkKeys(name));
    this.chunkCounts.delete(name);
  }

  private async read(name: string): Promise<string | null | undefined> {
    const chunks = await Promise.all(
      this.getChunkKeys(name).map((key) => readOptionalItem(this.services, key)),
    );
    if (chunks.includes(undefined)) return undefined;
    return chunks.includes(null) ? null : chunks.join("");
  }

  private getChunkKey(name: string, index: number): string {
    return `${this.prefix}${index}/${name}`;
  }

  private getChunkKeys(name: string): string[] {
    const length = this.chunkCounts.get(name) ?? 0;
    return Array.from({ length }, (_, index) => this.getChunkKey(name, index));
  }
}
