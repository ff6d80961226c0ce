import { CLOSE_UP_JOBS } from './closeUps/jobs';
import type { ArtworkJob } from './job';
import { PEST_JOBS } from './pests/jobs';
import { PORTRAIT_JOBS } from './portraits/jobs';

export const BOTANICAL_JOBS: ArtworkJob[] = [
  ...PORTRAIT_JOBS,
  ...CLOSE_UP_JOBS,
  ...PEST_JOBS,
];
