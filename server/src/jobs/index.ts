import { Cron } from 'croner';
import { sql } from '../database';
import { checkpointEmbedded } from '../database/checkpoint';
import { tidyEmbeddedTables } from '../database/tidyTables';
import { removeReleasedFiles, removeUnusedFiles } from '../files/cleanUp';
import { removeAbandonedSpools } from '../files/spool';
import { deliverOutbox } from '../mail/outbox';
import type { Services } from '../services';
import { readClock } from './clock';

export type Job = (services: Services) => Promise<unknown>;
/** It ends soon after `stopping` aborts, since a shutdown waits for it. */
export type BackgroundJob = (
  services: Services,
  stopping: AbortSignal,
) => Promise<unknown>;

/** Runs a job unless it has run today, or another server is running it. */
async function runOnceToday(
  services: Services,
  name: string,
  job: Job,
): Promise<void> {
  const { system } = services.database;
  const claim = await system.maybe<{ today: string }>(sql`
    insert into job_runs (name, claimed_until) values (${name}, now() + interval '15 minutes')
    on conflict (name) do update set claimed_until = excluded.claimed_until
    where job_runs.finished_on is distinct from app.today() and job_runs.claimed_until < now()
    returning app.today()`);
  if (!claim) return;
  await job(services);
  await system.rows(sql`
    update job_runs set finished_on = ${claim.today}, claimed_until = now() where name = ${name}`);
}

export async function runNightlyJobs(
  services: Services,
  jobs: Record<string, Job>,
): Promise<void> {
  // They expire and delete by age, which a wrong clock would make them do to everything.
  if (!(await readClock(services)).believed) return;
  for (const [name, job] of Object.entries(jobs)) {
    await runOnceToday(services, name, job).catch((err: unknown) =>
      services.log.error({ err, job: name }, 'job failed'),
    );
  }
}

/** Asks every minute whether today's work is done, which also catches up after downtime. */
export function startJobs(
  services: Services,
  nightly: Record<string, Job>,
  background: Record<string, BackgroundJob>,
): () => Promise<void> {
  const stopping = new AbortController();
  const running = new Set<Promise<unknown>>();
  const repeat = (pattern: string, name: string, job: Job): Cron => {
    const cron = new Cron(pattern, { protect: true }, async () => {
      const run = job(services).catch((err: unknown) =>
        services.log.error({ err, job: name }, 'job failed'),
      );
      running.add(run);
      await run;
      running.delete(run);
    });
    void cron.trigger();
    return cron;
  };
  const crons = [
    repeat('0 * * * * *', 'nightly', () =>
      runNightlyJobs(services, { ...nightly, removeUnusedFiles }),
    ),
    repeat('0 0 * * * *', 'removeAbandonedSpools', removeAbandonedSpools),
    repeat('*/2 * * * * *', 'deliverOutbox', deliverOutbox),
    repeat('*/10 * * * * *', 'removeReleasedFiles', removeReleasedFiles),
    repeat('*/30 * * * * *', 'tidyEmbeddedTables', tidyEmbeddedTables),
    repeat('*/10 * * * * *', 'checkpointEmbedded', checkpointEmbedded),
    ...Object.entries(background).map(([name, job]) =>
      repeat('*/2 * * * * *', name, () => job(services, stopping.signal)),
    ),
  ];
  return async () => {
    stopping.abort();
    crons.forEach((cron) => cron.stop());
    await Promise.all(running);
  };
}
