/** Returns a uniform value from `minimum` (default 0) to `maximum` (default 1). */
export type Random = (minimum?: number, maximum?: number) => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) {
    state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS;
  }
  return (minimum = 0, maximum = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  };
}
