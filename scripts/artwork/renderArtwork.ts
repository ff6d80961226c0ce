import { parseArgs } from 'node:util';

import type { ArtworkJob } from './botanical/job';
import { GRAPHIC_JOBS } from './graphics/jobs';

/** `filter` is a whole job name such as `species/monstera`, or one of its segments. */
function matchesFilter(job: ArtworkJob, filter: string): boolean {
  return job.name === filter || job.name.split('/').includes(filter);
}

function selectJobs(jobs: ArtworkJob[], filters: string[]): ArtworkJob[] {
  const unknownFilter = filters.find(
    filter => !jobs.some(job => matchesFilter(job, filter)),
  );
  if (unknownFilter !== undefined) {
    throw new Error(
      `No job matches "${unknownFilter}". Jobs:\n${jobs.map(job => job.name).join('\n')}`,
    );
  }
  return filters.length === 0
    ? jobs
    : jobs.filter(job => filters.some(filter => matchesFilter(job, filter)));
}

async function renderArtwork(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { draft: { type: 'boolean' } },
    allowPositionals: true,
  });
  const isDraft = values.draft ?? false;
  // botanical/ consists of ES modules because three has deprecated its CommonJS build.
  const { BOTANICAL_JOBS } = await import('./botanical/jobs');
  // The graphics have no draft mode and would overwrite their committed files.
  const availableJobs = isDraft
    ? BOTANICAL_JOBS
    : [...BOTANICAL_JOBS, ...GRAPHIC_JOBS];
  for (const job of selectJobs(availableJobs, positionals)) {
    const startMs = Date.now();
    await job.render({ isDraft });
    console.log(`${job.name} (${Math.round((Date.now() - startMs) / 1000)} s)`);
  }
}

renderArtwork().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
