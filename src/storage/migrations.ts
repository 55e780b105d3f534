/** Takes data from one format version to the next. */
export interface Migration {
  /** Upgrades one record, whether it was stored or synced. It must keep the record's id. */
  record(old: unknown): unknown;
  /** Upgrades the value of one device slot. */
  device(old: unknown, slot: string): unknown;
}

/** Only ever appended to: the first entry takes version 1 to version 2. */
export const MIGRATIONS: readonly Migration[] = [];

export const versionAfter = (migrations: readonly Migration[]) => migrations.length + 1;

export const FORMAT_VERSION = versionAfter(MIGRATIONS);

/** All the steps from a version to the current one, as one. */
export function upgradeFrom(version: number, migrations = MIGRATIONS): Migration {
  const steps = migrations.slice(version - 1);
  return {
    record: (old) => steps.reduce((value, step) => step.record(value), old),
    device: (old, slot) => steps.reduce((value, step) => step.device(value, slot), old),
  };
}
