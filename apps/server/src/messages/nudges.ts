import { addMinutes } from "date-fns/addMinutes";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";

import { writePractice } from "../changes/service";
import { getConversationClient } from "../clients/queries";
import type { Context, PracticeScope } from "../context";
import { enqueueJob, type JobInput } from "../jobs/queue";
import { getPractice } from "../practices/queries";
import { canSendAutomatically, queueAutomaticMessage } from "./compose";
import { hasPendingNudge, listConversationsToNudge, markNudged } from "./queries";

const NUDGE_DELAY_MINUTES = 2;

/** Runs more often than the delay, so that sending a message does not have to enqueue a job. */
export async function scheduleNudges({ db, clock }: Context): Promise<void> {
  for (const { practiceId, conversationId, oldestSentAt } of await listConversationsToNudge(db)) {
    const options = { runAt: addMinutes(oldestSentAt, NUDGE_DELAY_MINUTES), key: conversationId };
    await enqueueJob(
      { db, practiceId, now: clock.getDate() },
      "nudgeClient",
      { conversationId },
      options,
    );
  }
}

/** Texts a linked client, without any content, that app messages are waiting. */
export function nudgeClient(
  scope: PracticeScope,
  { conversationId }: JobInput<"nudgeClient">,
): Promise<void> {
  return writePractice(scope, async (transaction) => {
    const practice = await getPractice(transaction);
    const client = await getConversationClient(transaction, conversationId);
    const canText = client.companionLinked && canSendAutomatically(practice, client, "sms");
    const isAlreadyNudged = await hasPendingNudge(
      transaction,
      conversationId,
      subDays(transaction.now, 1),
    );

    const sentBefore = subMinutes(transaction.now, NUDGE_DELAY_MINUTES);
    const messageCount = await markNudged(
      transaction,
      conversationId,
      canText ? "texted" : "prompted",
      sentBefore,
    );
    if (messageCount > 0 && canText && !isAlreadyNudged) {
      const body = `${practice.name} sent you a message. Read it at ${scope.settings.PUBLIC_URL}/companion/`;
      await queueAutomaticMessage(transaction, client, "sms", body);
    }
  });
}
