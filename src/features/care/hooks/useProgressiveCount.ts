import { useEffect, useState } from 'react';

const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 120;

/** Grows towards `targetCount` in batches, so that a list that is not virtualised opens quickly. */
export function useProgressiveCount(
  targetCount: number,
  isPaused: boolean,
): number {
  const [count, setCount] = useState(BATCH_SIZE);
  const isGrowing = count < targetCount && !isPaused;
  useEffect(() => {
    if (isGrowing) {
      const timer = setTimeout(
        () => setCount(count + BATCH_SIZE),
        BATCH_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [count, isGrowing]);
  return Math.min(count, targetCount);
}
