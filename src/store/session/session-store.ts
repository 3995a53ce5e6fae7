import { vendorProfileSchema, type VendorProfile } from "@dawnstand/contract";
import type { Persistor } from "../persistence/persistor";
import { readItem } from "../persistence/read-item";
import {
  CACHE_PREFIX,
  getKeyPrefix,
  listKeys,
  removeKeys,
  removePrefix,
} from "../persistence/storage-keys";
import type { StorageQueue } from "../persistence/storage-queue";
import {
  deserializeValue,
  serializeValue,
  type StoredFormat,
} from "../persistence/versioned-value";
import { selectionPersistence } from "../points-of-sale/selection";
import type { StoreServices } from "../types";

const PROFILE_KEY = `${CACHE_PREFIX}vendor`;
const PROFILE_FORMAT: StoredFormat<VendorProfile> = { version: 1, schema: vendorProfileSchema };

interface StoredSession {
  token: string | null;
  /** Undefined when the stored profile is missing or corrupt. */
  vendor: VendorProfile | undefined;
}

/** Stores the token and the vendor's profile, and deletes whatever must not outlive them. */
export class SessionStore {
  private savedProfile: VendorProfile | undefined;

  constructor(
    private readonly services: StoreServices,
    private readonly queue: StorageQueue,
    private readonly persistor: Pick<Persistor, "closeVendorData" | "writeWithEviction">,
  ) {}

  async loadSession(): Promise<StoredSession> {
    const token = await this.services.tokenVault.readToken();
    this.savedProfile = deserializeValue(
      PROFILE_FORMAT,
      await readItem(this.services, PROFILE_KEY),
    );
    return { token, vendor: this.savedProfile };
  }

  /** The order of the steps ensures that a stored token never meets another vendor's profile. */
  saveSession(token: string, vendor: VendorProfile): Promise<void> {
    const { storage, tokenVault } = this.services;
    return this.queue.enqueue(async () => {
      this.persistor.closeVendorData();
      await tokenVault.deleteToken();
      await removePrefix(storage, CACHE_PREFIX);
      await this.writeProfile(vendor);
      await tokenVault.saveToken(token);
    });
  }

  /** Stores the signed-in vendor's profile if it has changed. */
  async saveProfile(vendor: VendorProfile): Promise<void> {
    if (vendor === this.savedProfile) return;
    await this.queue.enqueueReported(() => this.writeProfile(vendor));
  }

  /** Deletes the token and all cached data, and the typed input of `inputVendorId` if given. */
  deleteSession(inputVendorId?: string): Promise<boolean> {
    const { files, storage, tokenVault } = this.services;
    return this.queue.enqueueReported(async () => {
      this.persistor.closeVendorData();
      await Promise.all([
        tokenVault.deleteToken(),
        removePrefix(storage, CACHE_PREFIX),
        inputVendorId && this.deleteTypedInput(inputVendorId),
        files.deleteSavedFiles(),
      ]);
    });
  }

  /** Keeps the selected point of sale, or the next session would record sales at another one. */
  private async deleteTypedInput(vendorId: string): Promise<void> {
    const { storage } = this.services;
    const prefix = getKeyPrefix("input", vendorId);
    const selectionKey = prefix + selectionPersistence.name;
    const typedInputKeys = (await listKeys(storage, prefix)).filter((key) => key !== selectionKey);
    await removeKeys(storage, typedInputKeys);
  }

  private async writeProfile(vendor: VendorProfile): Promise<void> {
    await this.persistor.writeWithEviction(PROFILE_KEY, serializeValue(PROFILE_FORMAT, vendor));
    this.savedProfile = vendor;
  }
}
