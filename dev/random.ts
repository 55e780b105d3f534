import { hashText } from '@/storage/hash';

/** Repeatable chance, from a linear congruential generator. */
export function seededRandom(seed: number) {
  let state = hashText(`seed ${seed}`);
  function fraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (odds: number) => fraction() < odds,
    pick<Item>(items: readonly Item[]): Item {
      const item = items[between(0, items.length - 1)];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
    /** As long as a UUID. */
    id: () => Array.from({ length: 6 }, () => between(0x100000, 0xffffff).toString(16)).join(''),
  };
}

export type Random = ReturnType<typeof seededRandom>;
