import { EMPTY_STATE_JOBS } from './empty/emptyStateJobs';
import { HISTORY_JOBS } from './history/historyJobs';
import { ICON_JOBS } from './icon/iconJobs';

export const GRAPHIC_JOBS: { name: string; render(): Promise<void> }[] = [
  ...HISTORY_JOBS,
  ...EMPTY_STATE_JOBS,
  ...ICON_JOBS,
];
