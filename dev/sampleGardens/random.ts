import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns a number from 0 inclusive to 1 exclusive. */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  nextItem<Item>(items: readonly Item[]): Item;
  nextUuid(): string;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator (MINSTD): equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  if (!Number.isSafeInteger(seed) || seed < 0) {
    throw new Error(`seed must be a non-negative integer, got ${seed}`);
  }
  let state = (((seed % MODULUS) * MULTIPLIER) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)] as Item,
    nextUuid: () =>
      createUuid({
        random: new Uint8Array(16).map(() => nextInteger(0, 255)),
      }),
  };
}
