import { getToday } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import { readClock } from "../clock";
import { listOfflineQueries } from "../live/offline-queries";
import { PERSISTED_SLICES } from "../root-reducer";
import { selectVendor } from "../session/slice";
import type { RootState, StoreAccess, StoreServices } from "../types";
import { listCachedQueries, restoreQueries } from "./cached-query";
import type { CacheNeeds } from "./eviction";
import { QueryCache } from "./query-cache";
import { readItem } from "./read-item";
import { getKeyPrefix } from "./storage-keys";
import type { StorageQueue } from "./storage-queue";
import { serializeValue } from "./versioned-value";

type Slices = typeof PERSISTED_SLICES;

const DEVICE_SLICES = PERSISTED_SLICES.filter(({ scope }) => scope === "device");
const VENDOR_SLICES = PERSISTED_SLICES.filter(({ scope }) => scope !== "device");
const SLICES_BEFORE_QUERIES = VENDOR_SLICES.filter((slice) => !slice.describesQueries);
const SLICES_AFTER_QUERIES = VENDOR_SLICES.filter((slice) => slice.describesQueries);

function readCacheNeeds(state: RootState): CacheNeeds {
  const today = getToday(readClock(state));
  const queries = listOfflineQueries(state, today);
  return { today, offlineKeys: new Set(queries.map((query) => query.queryCacheKey)) };
}

/** Mirrors the persisted slices and the query cache to storage. */
export class Persistor {
  private readonly savedStates = new Map<string, unknown>();
  private queryCache: QueryCache | null = null;
  private isSaveScheduled = false;

  constructor(
    private readonly services: StoreServices,
    private readonly queue: StorageQueue,
    private readonly getStore: () => StoreAccess,
  ) {}

  loadDeviceData(): Promise<void> {
    return this.queue.enqueue(() => this.loadSlices(DEVICE_SLICES, undefined));
  }

  loadVendorData(vendorId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      const { dispatch, getState } = this.getStore();
      // Drops whatever a late response of the previous session has put into the state.
      dispatch(api.util.resetApiState());
      await this.loadSlices(VENDOR_SLICES, vendorId);
      this.queryCache = new QueryCache(this.services, vendorId, () => readCacheNeeds(getState()));
      const queries = await this.queryCache.load();
      dispatch(restoreQueries(getState().api, queries));
    });
  }

  /** Stops saving the vendor's data until the next `loadVendorData`. Call it from a queued task. */
  closeVendorData(): void {
    this.queryCache = null;
  }

  /** Saves the changes of the current task together, after the screen has rendered. */
  scheduleSave(): void {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    setTimeout(() => {
      void this.queue.enqueueReported(() => {
        this.isSaveScheduled = false;
        return this.saveChanges();
      });
    });
  }

  /** Saves everything now, fetch times included. Resolves to false on a storage failure. */
  flush(): Promise<boolean> {
    return this.queue.enqueueReported(async () => {
      await this.saveChanges();
      await this.queryCache?.saveFetchTimes();
    });
  }

  /** Writes a value that matters more than the cache, which gives up space when storage is full. */
  async writeWithEviction(key: string, text: string): Promise<void> {
    try {
      await this.services.storage.setItem(key, text);
    } catch (error) {
      if (!(await this.queryCache?.evictOne())) throw error;
      await this.writeWithEviction(key, text);
    }
  }

  isQueryEvicted(cacheKey: string): boolean {
    return this.queryCache?.isEvicted(cacheKey) ?? true;
  }

  private async loadSlices(slices: Slices, vendorId: string | undefined) {
    const { dispatch, getState } = this.getStore();
    for (const slice of slices) {
      const key = getKeyPrefix(slice.scope, vendorId) + slice.name;
      const text = await readItem(this.services, key);
      const action = slice.createRestoreAction(text);
      if (action) dispatch(action);
      this.savedStates.set(slice.name, getState()[slice.name]);
    }
  }

  private async saveChanges(): Promise<void> {
    const state = this.getStore().getState();
    await this.saveSlices(DEVICE_SLICES, state, undefined);

    const vendor = selectVendor(state);
    const { queryCache } = this;
    if (!vendor || vendor.id !== queryCache?.vendorId) return;
    await this.saveSlices(SLICES_BEFORE_QUERIES, state, vendor.id);
    await this.saveIfChanged("queries", state.api.queries, () =>
      queryCache.save(listCachedQueries(state.api)),
    );
    await this.saveSlices(SLICES_AFTER_QUERIES, state, vendor.id);
  }

  private async saveSlices(slices: Slices, state: RootState, vendorId: string | undefined) {
    for (const slice of slices) {
      // A slice that has not been read would overwrite its stored value with the initial state.
      if (!this.savedStates.has(slice.name)) continue;
      const sliceState = state[slice.name];
      const key = getKeyPrefix(slice.scope, vendorId) + slice.name;
      await this.saveIfChanged(slice.name, sliceState, () =>
        this.writeWithEviction(key, serializeValue<unknown>(slice, sliceState)),
      );
    }
  }

  private async saveIfChanged(name: string, value: unknown, save: () => Promise<void>) {
    if (this.savedStates.get(name) === value) return;
    await save();
    this.savedStates.set(name, value);
  }
}
