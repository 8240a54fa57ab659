import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { ComponentType } from 'react';

import type { Direction } from '@/domain/language';
import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

export type Unsubscribe = () => void;

export interface DatabaseOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError: (error: Error) => void;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** One flat, private directory for downloads. It survives a restart. */
export interface FileStorage {
  listNames(): Promise<string[]>;
  /** Returns 0 for a missing file. */
  getSize(name: string): Promise<number>;
  /** Creates the file when it is missing. */
  append(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing for a missing file. */
  remove(name: string): Promise<void>;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ReminderContent {
  title: string;
  body: string;
  /** The name of the Android notification channel in the system settings. */
  channelName: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  /** Android 13 and later show the prompt only once the channel exists. */
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** Replaces the daily schedule. `time` is local `HH:MM`. */
  schedule(time: string, content: ReminderContent): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when the reader taps the notification. */
  subscribeToOpen(listener: () => void): Unsubscribe;
}

export interface WidgetStorage {
  write(snapshot: WidgetSnapshot): Promise<void>;
  clear(): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/plain' | 'application/json';
  /** Written as UTF-8. */
  content: string;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Returns null when the reader cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface LayoutDirection {
  /** The direction that this launch is laid out in. */
  current: Direction;
  /** Call `reloadApp` after a change: Android also applies it to the running app, at its next layout pass. */
  setForNextLaunch(direction: Direction): void;
  reloadApp(): Promise<void>;
}

export interface Network {
  fetch: (request: Request) => Promise<Response>;
  createWebSocket(url: string): WebSocket;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface DeviceAuthentication {
  /** False when the device has neither a passcode nor biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the reader cancels or fails, and when the device has no passcode. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

/** A control that shows a time and opens the system's time picker. */
export interface TimePickerProps {
  label: string;
  /** Local `HH:MM`. */
  time: string;
  formattedTime: string;
  locale: string;
  isDark: boolean;
  accentColor: string;
  onChange: (time: string) => void;
}

/** `unspecified` follows the device's setting. */
export type ColorScheme = 'light' | 'dark' | 'unspecified';

/** Everything that differs outside a phone. Each entry point passes in its own implementation. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  createDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter;
  /** The device's preferred BCP 47 tags, best first. */
  getLanguageTags(): string[];
  /** The device's first day of the week: 0 is Sunday, 6 is Saturday. Null when the system does not say. */
  getFirstWeekday(): number | null;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Applies to what the system draws for the app, such as dialogs, and to the result of `useColorScheme`. */
  setColorScheme(scheme: ColorScheme): void;
  clock: Clock;
  deviceAuthentication: DeviceAuthentication;
  files: FileStorage;
  layoutDirection: LayoutDirection;
  network: Network;
  reminders: Reminders;
  secureStorage: SecureStorage;
  sharing: Sharing;
  widgetStorage: WidgetStorage;
  TimePicker: ComponentType<TimePickerProps>;
}
