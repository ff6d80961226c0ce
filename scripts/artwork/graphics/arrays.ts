export type Triple<T> = readonly [T, T, T];

/** The indices of a `Triple`: colour channels or coordinate axes. */
export const TRIPLE_INDICES = [0, 1, 2] as const;

export type TripleIndex = (typeof TRIPLE_INDICES)[number];

/** Returns `values[index]`, or throws a RangeError if there is no such element. */
export function getElement<T>(values: ArrayLike<T>, index: number): T {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(
      `index ${index} is out of range for length ${values.length}`,
    );
  }
  return value;
}

export function mapTriple<T, U>(
  values: Triple<T>,
  mapper: (value: T) => U,
): Triple<U> {
  return [mapper(values[0]), mapper(values[1]), mapper(values[2])];
}
