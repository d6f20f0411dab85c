import type { ComponentType } from "react";
import type { TimeOfDay } from "../dates";
import type { ModelClients, NetworkAdapter } from "./assistant";
import type {
  CameraAdapter,
  CameraPreviewProps,
  SpeechAdapter,
  TextRecognitionAdapter,
} from "./capture";
import type { FileExchangeAdapter, FileSystemAdapter } from "./files";
import type { NotificationAdapter } from "./notifications";

export interface SqlConnection {
  /** Runs one statement and returns its rows. Parameters are strings, numbers or null. */
  executeQuery<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  openConnection(): Promise<SqlConnection>;
}

export interface ClockAdapter {
  getNow(): Date;
}

export interface CryptoAdapter {
  /** The PBKDF2 iteration count for new hashes. */
  hashIterationCount: number;
  createId(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  /** Returns 32 bytes of PBKDF2-SHA256 over the UTF-8 bytes of `secret` and `salt`. */
  deriveKey(secret: string, salt: string, iterationCount: number): Promise<Uint8Array>;
}

/** The Keychain or the Keystore. A key consists of ASCII letters, digits and `._-`. */
export interface SecureStoreAdapter {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface SystemAdapter {
  /** Applies the scheme to native views such as the keyboard and pickers. */
  setColorScheme(scheme: "system" | "light" | "dark"): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens `url` in the app that handles its scheme. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

export interface SystemTimePickerProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. */
export interface Adapters {
  sqlite: SqliteAdapter;
  clock: ClockAdapter;
  crypto: CryptoAdapter;
  secureStore: SecureStoreAdapter;
  system: SystemAdapter;
  fileSystem: FileSystemAdapter;
  fileExchange: FileExchangeAdapter;
  notifications: NotificationAdapter;
  speech: SpeechAdapter;
  camera: CameraAdapter;
  textRecognition: TextRecognitionAdapter;
  network: NetworkAdapter;
  modelClients: ModelClients;
}

/** Native views, which an entry point passes in like the adapters. */
export interface NativeViews {
  /** A dialog on Android and an inline wheel on iOS. */
  SystemTimePicker: ComponentType<SystemTimePickerProps>;
  /** The back camera's live image, which fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

/** What an entry point hands to the app. */
export interface AppPlatform {
  adapters: Adapters;
  views: NativeViews;
}
