/** Most urgent first: the visible screen's need, the rest of today's audio, the next day's. */
const PRIORITIES = ["visible", "today", "ahead"] as const;

export type JobPriority = (typeof PRIORITIES)[number];

type GenerationJob<Result> = {
  /** A request for a key that is already queued or running shares that job and can promote it. */
  key: string;
  priority: JobPriority;
  /** Runs again later if it rejects after `signal` was aborted for a visible job. */
  run: (signal: AbortSignal) => Promise<Result>;
};

/** Runs model jobs one at a time, because two would halve each other's speed and double memory. */
export interface GenerationQueue {
  enqueueJob<Result>(job: GenerationJob<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

type QueuedJob = GenerationJob<unknown> & {
  listeners: { resolve: (result: unknown) => void; reject: (error: unknown) => void }[];
};

export function createGenerationQueue(): GenerationQueue {
  /** In order of arrival, or of the latest visible request. A job stays here while it runs. */
  const jobs = new Map<string, QueuedJob>();
  let running: { job: QueuedJob; controller: AbortController } | null = null;
  let worker: Promise<void> | null = null;

  async function runJob(job: QueuedJob): Promise<void> {
    const controller = new AbortController();
    running = { job, controller };
    try {
      const result = await job.run(controller.signal);
      jobs.delete(job.key);
      job.listeners.forEach(({ resolve }) => resolve(result));
    } catch (error) {
      if (controller.signal.aborted) return;
      jobs.delete(job.key);
      job.listeners.forEach(({ reject }) => reject(error));
    } finally {
      running = null;
    }
  }

  async function runAllJobs(): Promise<void> {
    while (jobs.size > 0) {
      await runJob(selectNextJob([...jobs.values()]));
    }
    worker = null;
  }

  function enqueueJob<Result>(request: GenerationJob<Result>): Promise<Result> {
    const job = jobs.get(request.key) ?? { ...request, listeners: [] };
    if (isMoreUrgent(request, job)) job.priority = request.priority;
    if (request.priority === "visible") jobs.delete(job.key);
    jobs.set(job.key, job);
    if (job.priority === "visible" && running?.job.priority !== "visible") {
      running?.controller.abort();
    }
    // Starting in a microtask lets the jobs that a caller enqueues together compete by priority.
    worker ??= Promise.resolve().then(runAllJobs);
    return new Promise<unknown>((resolve, reject) => {
      job.listeners.push({ resolve, reject });
    }) as Promise<Result>;
  }

  return {
    enqueueJob,
    async waitUntilIdle() {
      while (worker !== null) await worker;
    },
  };
}

/** The latest visible job goes first, because the learner may have left the screens of the others. */
function selectNextJob(jobs: QueuedJob[]): QueuedJob {
  return (
    jobs.findLast((job) => job.priority === "visible") ??
    jobs.reduce((best, job) => (isMoreUrgent(job, best) ? job : best))
  );
}

function isMoreUrgent(job: GenerationJob<unknown>, otherJob: GenerationJob<unknown>): boolean {
  return PRIORITIES.indexOf(job.priority) < PRIORITIES.indexOf(otherJob.priority);
}
