import { z } from "zod";
import { CACHED_QUERY_FORMAT, parseCachedQuery, type CachedQuery } from "./cached-query";
import { ChunkedStorage } from "./chunked-storage";
import { chooseRetained, type CacheNeeds } from "./eviction";
import { readOptionalItem } from "./read-item";
import { getKeyPrefix, type StorageServices } from "./storage-keys";
import { deserializeValue, serializeValue } from "./versioned-value";

const FETCH_TIMES_FORMAT = { version: 1, schema: z.record(z.string(), z.number()) };

interface CacheRecord {
  query: CachedQuery;
  byteCount: number;
  /** The serialized query while it has yet to be written. */
  unwrittenText?: string;
  isEvicted?: boolean;
}

/** Results are nearly all ASCII, and encoding one would cost more than serializing it. */
const estimateBytes = (text: string) => text.length;

/** One vendor's query results on disk. A query is rewritten only when its data changes. */
export class QueryCache {
  private records = new Map<string, CacheRecord>();
  private readonly chunks: ChunkedStorage;
  private readonly fetchTimesKey: string;

  constructor(
    private readonly services: StorageServices,
    readonly vendorId: string,
    private readonly readNeeds: () => CacheNeeds,
  ) {
    const prefix = getKeyPrefix("cache", vendorId);
    this.chunks = new ChunkedStorage(services, `${prefix}queries/`);
    this.fetchTimesKey = `${prefix}fetchTimes`;
  }

  /** Returns the stored queries, and deletes those that do not parse. */
  async load(): Promise<CachedQuery[]> {
    const fetchTimesText = await readOptionalItem(this.services, this.fetchTimesKey);
    const fetchTimes = deserializeValue(FETCH_TIMES_FORMAT, fetchTimesText ?? null);
    for (const [cacheKey, text] of await this.chunks.readAll()) {
      // An unreadable query stays in storage for the next launch.
      if (text === undefined) continue;
      const query = parseCachedQuery(text);
      if (text === null || query?.cacheKey !== cacheKey) {
        await this.chunks.remove(cacheKey);
        continue;
      }
      query.fulfilledTimeStamp = Math.max(query.fulfilledTimeStamp, fetchTimes?.[cacheKey] ?? 0);
      this.records.set(cacheKey, { query, byteCount: estimateBytes(text) });
    }
    return [...this.records.values()].map(({ query }) => query);
  }

  /** Makes the stored queries equal to those of `queries` that fit the cache. */
  async save(queries: CachedQuery[]): Promise<void> {
    const previousRecords = this.records;
    this.records = new Map(queries.map((query) => [query.cacheKey, this.createRecord(query)]));
    const retained = this.listRetained();

    for (const cacheKey of previousRecords.keys()) {
      if (!this.records.has(cacheKey)) await this.chunks.remove(cacheKey);
    }
    for (const record of this.records.values()) {
      if (!retained.has(record)) await this.evict(record);
    }
    for (const record of retained) {
      if (record.unwrittenText === undefined) continue;
      await this.chunks.write(record.query.cacheKey, record.unwrittenText);
      record.unwrittenText = undefined;
    }
  }

  /** Stores when each query was last fetched, which moves even when its data does not. */
  async saveFetchTimes(): Promise<void> {
    const fetchTimes = Object.fromEntries(
      [...this.records].map(([cacheKey, { query }]) => [cacheKey, query.fulfilledTimeStamp]),
    );
    const text = serializeValue(FETCH_TIMES_FORMAT, fetchTimes);
    await this.services.storage.setItem(this.fetchTimesKey, text);
  }

  /** Evicts the stored query of the lowest priority. Returns false when none is left. */
  async evictOne(): Promise<boolean> {
    const record = [...this.listRetained()].pop();
    if (record) await this.evict(record);
    return record !== undefined;
  }

  isEvicted(cacheKey: string): boolean {
    return this.records.get(cacheKey)?.isEvicted ?? false;
  }

  /** In descending priority. */
  private listRetained(): Set<CacheRecord> {
    const records = [...this.records.values()].filter((record) => !record.isEvicted);
    return chooseRetained(records, this.readNeeds());
  }

  private async evict(record: CacheRecord): Promise<void> {
    record.isEvicted = true;
    record.unwrittenText = undefined;
    await this.chunks.remove(record.query.cacheKey);
  }

  /** An evicted query competes for space again once it has been refetched. */
  private createRecord(query: CachedQuery): CacheRecord {
    const previous = this.records.get(query.cacheKey);
    if (previous && previous.query.data === query.data) {
      const wasRefetched = previous.query.fulfilledTimeStamp !== query.fulfilledTimeStamp;
      if (!(previous.isEvicted && wasRefetched)) return { ...previous, query };
    }
    const text = serializeValue(CACHED_QUERY_FORMAT, query);
    return { query, byteCount: estimateBytes(text), unwrittenText: text };
  }
}
