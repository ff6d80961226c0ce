/* eslint-disable no-bitwise -- integer hashing needs bitwise operators */
import { Vector3 } from 'three';

/** Maps two integers to a repeatable value in [0, 1). */
export function hashIntegers(a: number, b: number): number {
  let state = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 0x9e37, 0x165667b1);
  state = Math.imul(state ^ (state >>> 15), 0x85ebca6b);
  state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
  return ((state ^ (state >>> 16)) >>> 0) / 2 ** 32;
}

/** A seeded sequence of uniform random values. */
export class Random {
  private index = 0;

  constructor(private readonly seed: number) {}

  next(): number {
    return hashIntegers(this.seed, this.index++);
  }

  between(min: number, max: number): number {
    return min + (max - min) * this.next();
  }

  /** A value between `-amplitude` and `amplitude`. */
  jitter(amplitude: number): number {
    return this.between(-amplitude, amplitude);
  }

  jitterVector(amplitude: number): Vector3 {
    return new Vector3(
      this.jitter(amplitude),
      this.jitter(amplitude),
      this.jitter(amplitude),
    );
  }

  nextSeed(): number {
    return Math.floor(this.next() * 1000);
  }
}
