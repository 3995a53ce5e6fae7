import { getToday, type VendorProfile } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import { createSerialQueue } from "@/src/utils/create-serial-queue";
import { readClock } from "../clock";
import { PERSISTED_SLICES } from "../root-reducer";
import { selectVendor, VENDOR_FORMAT } from "../session/slice";
import type { RootState, StoreAccess, StoreServices } from "../types";
import { listCachedQueries, restoreQueries } from "./cached-query";
import { QueryCache } from "./query-cache";
import { CACHE_PREFIX, getKeyPrefix, removePrefix, VENDOR_PROFILE_KEY } from "./storage-keys";
import { storageFailed } from "./storage-status";
import { deserializeValue, serializeValue } from "./versioned-value";

type Slices = typeof PERSISTED_SLICES;

const DEVICE_SLICES = PERSISTED_SLICES.filter(({ scope }) => scope === "device");
const VENDOR_SLICES = PERSISTED_SLICES.filter(({ scope }) => scope !== "device");

/** Mirrors the session, the persisted slices and the query cache to storage, one task at a time. */
export class Persistor {
  private readonly enqueue = createSerialQueue();
  private readonly savedStates = new Map<string, unknown>();
  private queryCache: QueryCache | null = null;
  private isSaveScheduled = false;
  private isFailing = false;

  constructor(
    private readonly services: StoreServices,
    private readonly getStore: () => StoreAccess,
  ) {}

  loadDeviceData(): Promise<void> {
    return this.enqueue(() => this.loadSlices(DEVICE_SLICES, undefined));
  }

  loadVendorData(vendorId: string): Promise<void> {
    return this.enqueue(async () => {
      const { dispatch, getState } = this.getStore();
      // Drops whatever a late response of the previous session has put into the state.
      dispatch(api.util.resetApiState());
      await this.loadSlices(VENDOR_SLICES, vendorId);
      const readToday = () => getToday(readClock(getState()));
      this.queryCache = new QueryCache(this.services.storage, vendorId, readToday);
      const queries = await this.queryCache.load();
      dispatch(restoreQueries(getState().api, queries));
    });
  }

  async loadVendorProfile(): Promise<VendorProfile | undefined> {
    return deserializeValue(VENDOR_FORMAT, await this.services.storage.getItem(VENDOR_PROFILE_KEY));
  }

  /** The order of the steps ensures that a stored token never meets another vendor's profile. */
  saveSession(token: string, vendor: VendorProfile): Promise<void> {
    const { storage, tokenVault } = this.services;
    return this.enqueue(async () => {
      this.queryCache = null;
      await tokenVault.deleteToken();
      await removePrefix(storage, CACHE_PREFIX);
      await this.saveVendorProfile(vendor);
      await tokenVault.saveToken(token);
    });
  }

  /** Deletes the token and all cached data, and the typed input of `inputVendorId` if given. */
  deleteSession(inputVendorId?: string): Promise<boolean> {
    const { files, storage, tokenVault } = this.services;
    return this.enqueueReported(async () => {
      this.queryCache = null;
      await Promise.all([
        tokenVault.deleteToken(),
        removePrefix(storage, CACHE_PREFIX),
        inputVendorId && removePrefix(storage, getKeyPrefix("input", inputVendorId)),
        files.deleteSavedFiles(),
      ]);
    });
  }

  /** Saves the changes of the current task together, after the screen has rendered. */
  scheduleSave(): void {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    setTimeout(() => {
      void this.enqueueReported(() => {
        this.isSaveScheduled = false;
        return this.saveChanges();
      });
    });
  }

  /** Saves everything now, fetch times included. Resolves to false on a storage failure. */
  flush(): Promise<boolean> {
    return this.enqueueReported(async () => {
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

  /** Resolves to false when `task` fails. Only the first failure of a series is reported. */
  private async enqueueReported(task: () => Promise<void>): Promise<boolean> {
    try {
      await this.enqueue(task);
      this.isFailing = false;
    } catch {
      if (!this.isFailing) this.getStore().dispatch(storageFailed("write"));
      this.isFailing = true;
    }
    return !this.isFailing;
  }

  private async loadSlices(slices: Slices, vendorId: string | undefined) {
    const { dispatch, getState } = this.getStore();
    for (const slice of slices) {
      const key = getKeyPrefix(slice.scope, vendorId) + slice.name;
      const text = await this.services.storage.getItem(key).catch(() => null);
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
    await this.saveSlices(VENDOR_SLICES, state, vendor.id);
    await this.saveIfChanged("vendor", vendor, () => this.saveVendorProfile(vendor));
    await this.saveIfChanged("queries", state.api.queries, () =>
      queryCache.save(listCachedQueries(state.api)),
    );
  }

  private async saveSlices(slices: Slices, state: RootState, vendorId: string | undefined) {
    for (const slice of slices) {
      const sliceState = state[slice.name];
      const key = getKeyPrefix(slice.scope, vendorId) + slice.name;
      await this.saveIfChanged(slice.name, sliceState, () =>
        this.writeWithEviction(key, serializeValue<unknown>(slice, sliceState)),
      );
    }
  }

  private saveVendorProfile(vendor: VendorProfile): Promise<void> {
    return this.writeWithEviction(VENDOR_PROFILE_KEY, serializeValue(VENDOR_FORMAT, vendor));
  }

  private async saveIfChanged(name: string, value: unknown, save: () => Promise<void>) {
    if (this.savedStates.get(name) === value) return;
    await save();
    this.savedStates.set(name, value);
  }
}
