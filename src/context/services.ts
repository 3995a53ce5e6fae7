import type { ComponentType } from "react";
import type { BarcodeCameraProps } from "./barcode-camera";
import type { CrashMonitor } from "./crash-monitor";
import type { PinMapProps, RouteMapProps } from "./maps";
import type { PasskeyAuthenticator } from "./passkeys";
import type { DatePickerProps, TimePickerProps } from "./pickers";
import type { PushGateway } from "./push-gateway";

export interface TokenVault {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. A failed write rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type FileFormat = "pdf" | "csv";

interface SharedDocument {
  format: FileFormat;
  /** Includes the extension and no directory. */
  fileName: string;
  /** The title of the share sheet. */
  title: string;
  bytes: ArrayBuffer;
}

export interface FileSharer {
  /** Saves `document` and opens the share sheet. Dismissing the sheet is not an error. */
  shareFile(document: SharedDocument): Promise<void>;
  /** Deletes every saved document, so that none outlives the session. */
  deleteSavedFiles(): Promise<void>;
}

export interface SystemLinks {
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareText(text: string): Promise<void>;
  /** `phoneNumber` holds digits and an optional leading `+`. Rejects when there is no dialer. */
  openDialer(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Rejects when no app can open `url`. */
  openWebPage(url: string): Promise<void>;
}

export interface Logger {
  /**
   * `message` is a fixed technical sentence. It is sent to the server, so it interpolates no
   * value: no id, storage key, URL or user input. It holds no digit. Never throws.
   */
  logError(message: string, error: unknown): void;
}

/** What an entry hands to the app. */
export interface Services {
  /** The base URL of the API, with no trailing slash. */
  apiUrl: string;
  /** Such as `1.1.0`. Every request reports it. */
  appVersion: string | undefined;
  privacyPolicyUrl: string | undefined;
  /** The page from which this platform installs a newer version. */
  updateUrl: string | undefined;
  /** Names this phone in the lists of sessions and passkeys. */
  deviceName: string | undefined;
  createUuid: () => string;
  logger: Logger;
  tokenVault: TokenVault;
  storage: KeyValueStorage;
  files: FileSharer;
  links: SystemLinks;
  passkeys: PasskeyAuthenticator;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  PinMap: ComponentType<PinMapProps>;
  RouteMap: ComponentType<RouteMapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Without it, errors reach `logger` only. */
  crashMonitor?: CrashMonitor;
  /** Absent in the release, which has no push provider. */
  pushGateway?: PushGateway;
}
