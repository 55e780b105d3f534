/** What the app needs from a device. An entry hands these to Root. */

import type { ComponentType } from 'react';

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

export interface Files {
  shareText(text: string): Promise<void>;
}

export interface Services {
  storage: KeyValueStorage;
  newId(): string;
  now(): number;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
}
