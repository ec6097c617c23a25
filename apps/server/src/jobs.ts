import type { Context, Job } from './context';

/** Runs each job now and then at its interval. The function returned stops them and waits for any in hand. */
export function startJobs(jobs: Job[], context: Context): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();

  function start(job: Job): void {
    if (running.has(job)) return;
    const run = job
      .run(context)
      .catch((error: unknown) => context.log.error({ err: error, job: job.name }, 'job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  jobs.forEach(start);
  const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
