import { hashText } from './hash';

/** A slot names one value whatever its version: `log/07` is stored under `per500/v1/log/07`. */
export const keyOf = (slot: string, version: number) => `per500/v${version}/${slot}`;

export const shardSlot = (index: number) => `log/${String(index).padStart(2, '0')}`;

export function parseKey(key: string) {
  const [, version, slot] = /^per500\/v(\d+)\/(.+)$/.exec(key) ?? [];
  return slot ? { key, slot, version: Number(version) } : null;
}

export const ASIDE_PREFIX = 'per500/damaged/';

/** Named by its content, so one damaged value is copied once and never replaces another. */
export const asideKey = (slot: string, text: string) =>
  `${ASIDE_PREFIX}${slot}/${hashText(text).toString(16)}`;
