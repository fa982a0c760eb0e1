import sql from "sql-template-tag";

import type { Context, PracticeScope, WriteScope } from "../context";
import type { TextMedia } from "../providers/telephony/types";

export type SessionChange = "booked" | "rescheduled" | "starting" | "cancelled";

/** A job may run more than once, so every handler is idempotent. */
interface JobPayloads {
  announcePractice: object;
  dispatchText: { conversationId: string };
  pollTextStatus: { attemptId: string; pollIndex: number };
  sweepIncomingTexts: object;
  nudgeClient: { conversationId: string };
  downloadAttachment: { messageId: string; media: TextMedia; partIndex: number };
  downloadVoicemail: { callId: string; url: string };
  reconcileCall: { callId: string };
  settleSession: { sessionId: string };
  mailSessionChange: { sessionId: string; change: SessionChange };
  pushSessionChange: { sessionId: string; change: SessionChange };
}

export type JobName = keyof JobPayloads;
export type JobInput<Name extends JobName> = JobPayloads[Name] & { isLastAttempt: boolean };

export interface JobHandlers {
  practiceJobs: {
    [Name in JobName]: (scope: PracticeScope, input: JobInput<Name>) => Promise<void>;
  };
  recurringJobs: Record<string, { cron: string; run: (context: Context) => Promise<void> }>;
}

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same name and key is replaced. */
  key?: string;
  maxAttempts?: number;
}

/** The job commits or rolls back together with the surrounding transaction. */
export async function enqueueJob<Name extends JobName>(
  { db, practiceId, now }: WriteScope,
  name: Name,
  payload: JobPayloads[Name],
  { runAt = now, key, maxAttempts = 25 }: JobOptions = {},
): Promise<void> {
  // A delay, unlike an absolute time, is unaffected by skew between the server and database clocks.
  const delayMs = runAt.getTime() - now.getTime();
  await db.execute(sql`
    SELECT graphile_worker.add_job(
      ${name}::text,
      ${JSON.stringify({ ...payload, practiceId })}::json,
      run_at := clock_timestamp() + ${delayMs}::float8 * interval '1 millisecond',
      max_attempts := ${maxAttempts}::int,
      job_key := ${key ? `${name}:${practiceId}:${key}` : null}::text
    )`);
}
