import { useState } from 'react';
import type { ProgressListener } from '../../../services/files';

interface Progress<Task> {
  task: Task;
  /** 0 to 1. */
  fraction: number;
}

type TrackProgress<Task> = <Result>(
  task: Task,
  operation: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Returns the running task's progress, or null, and the function that runs a task. */
export function useProgress<Task extends string>(): [
  Progress<Task> | null,
  TrackProgress<Task>,
] {
  const [task, setTask] = useState<Task | null>(null);
  // Whole percents, so that thousands of progress events cause at most 100 renders.
  const [percent, setPercent] = useState(0);

  const trackProgress: TrackProgress<Task> = async (newTask, operation) => {
    setPercent(0);
    setTask(newTask);
    try {
      return await operation(fraction =>
        setPercent(Math.round(fraction * 100)),
      );
    } finally {
      setTask(null);
    }
  };
  return [task && { task, fraction: percent / 100 }, trackProgress];
}
