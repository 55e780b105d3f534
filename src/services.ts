/** What the app needs from a device. An entry hands these to Root. */

import type { ComponentType } from 'react';
import type { Piece } from '@/rowing/piece';
import type { LogRecord } from '@/rowing/record';
import type { WidgetSnapshot } from '@/rowing/widget';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Each value is written whole or not at all; on iOS the batch is not. */
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  latest: Date;
  onChange(value: Date): void;
}

export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: () => void): () => void;
}

export type Ownership =
  | { status: 'owned' }
  | { status: 'notOwned'; reason: 'nothing' | 'cancelled' | 'pending' | 'revoked' }
  | { status: 'error'; reason: 'unreachable' | 'unverified' };

/** The one-time unlock. Every call answers; none rejects. */
export interface Billing {
  purchaseUnlock(): Promise<Ownership>;
  restore(): Promise<Ownership>;
  isOwned(): Promise<Ownership>;
  /** As the store writes it, or null when the store cannot say. */
  price(): Promise<string | null>;
  /** A purchase was approved or refunded while the app was open. */
  onChange(listener: () => void): () => void;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Write only. Writes are upserts by piece id, so a retry never doubles a workout. */
export interface HealthWriter {
  name: string;
  /** Where the rower finds the app's permissions. */
  permissionsPlace: string;
  /** Looks without asking the rower. */
  access(): Promise<HealthAccess>;
  requestPermission(): Promise<HealthAccess>;
  writeWorkout(piece: Piece): Promise<void>;
  update(piece: Piece): Promise<void>;
  remove(id: string): Promise<void>;
  openSettings(): void;
}

export interface Widget {
  /** How to put it on this phone's home screen. */
  steps: readonly string[];
  show(snapshot: WidgetSnapshot): Promise<void>;
}

export interface CloudAccount {
  name: string;
  /** Whether heart rates and the profile may be kept there. */
  takesBodyData: boolean;
  /** Who is signed in. Only with `mayAsk` may the phone show a dialog. */
  id(mayAsk: boolean): Promise<string>;
  /** Makes room for the log again after the rower deleted it from the cloud. */
  reopen(): Promise<void>;
  onChange(listener: () => void): () => void;
}

export interface Pulled {
  records: LogRecord[];
  /** These are all the records in the cloud, and not only the new ones. */
  everything: boolean;
  unreadable: number;
  cursor: string;
}

/** Cursors are opaque. Each call takes the last one and gives the next. */
export interface SyncStore {
  account: CloudAccount;
  pull(since: string | null): Promise<Pulled>;
  push(records: readonly LogRecord[], since: string): Promise<string>;
  compact(since: string, when: 'now' | 'whenDue'): Promise<string>;
}

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Empty when the rower cancels. */
  pick(): Promise<PickedFile[]>;
  shareFile(name: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Services {
  storage: KeyValueStorage;
  newId(): string;
  now(): number;
  network: Network;
  billing: Billing;
  health: HealthWriter;
  widget: Widget;
  cloud: SyncStore;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
}
