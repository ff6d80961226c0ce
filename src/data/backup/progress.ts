import type { ProgressListener } from '../../services/files';

/** Maps one step's progress from 0-1 onto the range `start`-`end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}

/** Returns a function that adds to the completed count and reports its share of `totalCount`. */
export function createProgressCounter(
  onProgress: ProgressListener,
  totalCount: number,
): (count: number) => void {
  let completedCount = 0;
  return count => {
    completedCount += count;
    onProgress(totalCount === 0 ? 1 : completedCount / totalCount);
  };
}
