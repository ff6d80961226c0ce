import {
  type CareState,
  countDaysUntilDue,
  type ScheduleContext,
} from './schedule';

type CareFunction<Result> = (
  care: CareState,
  context: ScheduleContext,
) => Result;

/** Caches by object identity, so that a change to one plant recomputes one result. */
export function memoizeByCare<Result>(
  compute: CareFunction<Result>,
): CareFunction<Result> {
  const cache = new WeakMap<
    CareState,
    { context: ScheduleContext; result: Result }
  >();
  return (care, context) => {
    let entry = cache.get(care);
    if (entry?.context !== context) {
      entry = { context, result: compute(care, context) };
      cache.set(care, entry);
    }
    return entry.result;
  };
}

/** `countDaysUntilDue` by care type, cached for the lists that evaluate every plant. */
export const getDaysUntilDue = memoizeByCare((care, context) => ({
  water: countDaysUntilDue('water', care, context),
  fertilise: countDaysUntilDue('fertilise', care, context),
}));
