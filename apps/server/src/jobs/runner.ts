import { EventEmitter } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import {
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from "graphile-worker";
import type pg from "pg";
import sql from "sql-template-tag";

import type { Context } from "../context";
import { createPool } from "../database/database";
import type { JobHandlers } from "./queue";
import { createWorkerLogger } from "./workerLogger";

const WORKER_COUNT = 12;
const WORKER_CONNECTION_COUNT = 5;
const POLL_INTERVAL_MS = 1000;
const SUPERVISION_INTERVAL_MS = 1000;

interface LockedRunner {
  runner: Runner;
  /** Holds an advisory lock on the worker pool's id for as long as the pool is alive. */
  lockClient: pg.PoolClient;
  hasFailed: boolean;
}

function buildTaskList(context: Context, { practiceJobs, recurringJobs }: JobHandlers): TaskList {
  const taskList: TaskList = {};
  for (const [name, { run: runJob }] of Object.entries(recurringJobs))
    taskList[name] = () => runJob(context);
  for (const [name, runJob] of Object.entries(practiceJobs)) {
    taskList[name] = (payload, { job }) => {
      // `enqueueJob` is the only writer, and it checks the payload's type against the job's name.
      const { practiceId, ...input } = payload as { practiceId: string };
      return runJob({ ...context, practiceId }, {
        ...input,
        isLastAttempt: job.attempts >= job.max_attempts,
      } as never);
    };
  }
  return taskList;
}

/** graphile-worker alone would keep the jobs of a killed server locked for four hours. */
async function unlockOrphanedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    WITH pools AS MATERIALIZED (
      SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
    )
    SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM pools
    WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`);
}

export function startJobRunner(
  context: Context,
  handlers: JobHandlers,
): { close(): Promise<void> } {
  const { logger } = context;
  const pool = createPool(context.settings.DATABASE_URL, logger, WORKER_CONNECTION_COUNT);
  const shutdown = new AbortController();

  async function stopRunner({ runner, lockClient }: LockedRunner): Promise<void> {
    await Promise.allSettled([runner.stop(), runner.promise]);
    lockClient.release(true);
  }

  async function startRunner(): Promise<LockedRunner> {
    const lockClient = await pool.connect();
    const events = new EventEmitter() as WorkerEvents;
    let lockRequest: Promise<unknown> = Promise.resolve();
    events.once("pool:create", ({ workerPool }) => {
      lockRequest = lockClient
        .query("SELECT pg_advisory_lock(hashtextextended($1, 0))", [workerPool.id])
        .catch((error: unknown) => error);
    });
    const runner = await run({
      pgPool: pool,
      events,
      logger: createWorkerLogger(logger),
      concurrency: WORKER_COUNT,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // Without batching, a failure to record a job's result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: buildTaskList(context, handlers),
      parsedCronItems: parseCronItems(
        Object.entries(handlers.recurringJobs).map(([task, { cron }]) => ({
          task,
          match: cron,
          options: { backfillPeriod: 0, jobKey: task, queueName: task, maxAttempts: 3 },
        })),
      ),
    }).catch((error: unknown) => {
      lockClient.release(true);
      throw error;
    });

    const locked = { runner, lockClient, hasFailed: false };
    const markFailed = (): void => void (locked.hasFailed = true);
    runner.promise.then(markFailed, markFailed);
    lockClient.once("end", markFailed);
    if ((await lockRequest) instanceof Error) markFailed();
    return locked;
  }

  /** Catches up on what was missed while no server was running, such as incoming texts. */
  async function enqueueRecurringJobs({ runner }: LockedRunner): Promise<void> {
    for (const task of Object.keys(handlers.recurringJobs)) {
      await runner.addJob(task, {}, { jobKey: task, queueName: task, maxAttempts: 3 });
    }
  }

  async function superviseRunner(): Promise<void> {
    let current: LockedRunner | undefined;
    while (!shutdown.signal.aborted) {
      try {
        if (current?.hasFailed) {
          void stopRunner(current);
          current = undefined;
        }
        if (!current) {
          context.availability.since = context.clock.getDate();
          current = await startRunner();
          await enqueueRecurringJobs(current);
        }
        await unlockOrphanedJobs(context);
      } catch (error) {
        logger.warn({ error }, "job runner supervision failed");
      }
      await delay(SUPERVISION_INTERVAL_MS, undefined, { signal: shutdown.signal }).catch(
        () => undefined,
      );
    }
    if (current) await stopRunner(current);
    await pool.end();
  }

  const supervision = superviseRunner();
  return {
    close() {
      shutdown.abort();
      return supervision;
    },
  };
}
