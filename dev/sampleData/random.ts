import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns an integer from 0 to `exclusiveMax - 1`. */
  getInteger(exclusiveMax: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId: () => string;
}

/** A Park-Miller generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = ((seed * 7_919) % (MODULUS - 1)) + 1;

  function getInteger(exclusiveMax: number): number {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * exclusiveMax);
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item,
    createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) }),
  };
}
