import { verifyMemberships } from "../auth/verification";
import { reconcileCall } from "../calls/reconciliation";
import { downloadVoicemail } from "../calls/voicemail";
import { downloadAttachment } from "../messages/incoming/attachments";
import { scheduleTextSweeps, sweepIncomingTexts } from "../messages/incoming/sweep";
import { nudgeClient, scheduleNudges } from "../messages/nudges";
import { dispatchText } from "../messages/outgoing/dispatch";
import { pollTextStatus } from "../messages/outgoing/receipts";
import { announcePractice } from "../practices/service";
import { runSessionDeadline } from "../sessions/lifecycle";
import { mailSessionChange, pushSessionChange } from "../sessions/notices";
import { deleteExpiredRows } from "./cleanupQueries";
import type { JobHandlers } from "./queue";

const EVERY_MINUTE = "* * * * *";
const EVERY_HOUR = "0 * * * *";

export const jobHandlers: JobHandlers = {
  practiceJobs: {
    announcePractice,
    dispatchText,
    pollTextStatus,
    sweepIncomingTexts,
    nudgeClient,
    downloadAttachment,
    downloadVoicemail,
    reconcileCall,
    settleSession: runSessionDeadline,
    mailSessionChange,
    pushSessionChange,
  },
  recurringJobs: {
    scheduleTextSweeps: { cron: EVERY_MINUTE, run: scheduleTextSweeps },
    scheduleNudges: { cron: EVERY_MINUTE, run: scheduleNudges },
    verifyMemberships: { cron: EVERY_HOUR, run: verifyMemberships },
    deleteExpiredRows: { cron: EVERY_HOUR, run: deleteExpiredRows },
  },
};
