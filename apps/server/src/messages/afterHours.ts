import type { Client } from "@longlead/shared/schemas/clients";

import type { Transaction } from "../context";
import { claimAfterHoursReply } from "../conversations/queries";
import { getClosedSince } from "../practices/openingHours";
import { getPractice, getPracticePolicy } from "../practices/queries";
import { canSendAutomatically, queueAutomaticMessage } from "./compose";

/** Returns null while the practice is open, or when no after-hours reply is set up. */
export async function findClosedPeriod(
  transaction: Transaction,
): Promise<{ closedSince: Date; emergencyMessage: string } | null> {
  const { openingHours, emergencyMessage } = await getPracticePolicy(transaction);
  if (!openingHours || !emergencyMessage) return null;
  const closedSince = getClosedSince(
    openingHours,
    (await getPractice(transaction)).timezone,
    transaction.now,
  );
  return closedSince && { closedSince, emergencyMessage };
}

/** Replies on the channel that the client used where possible, and otherwise on the other one. */
export async function replyAfterHours(
  transaction: Transaction,
  client: Client,
  preferredChannel: "app" | "sms",
): Promise<void> {
  const period = await findClosedPeriod(transaction);
  if (!period) return;
  const practice = await getPractice(transaction);
  const channel = ([preferredChannel, "app"] as const).find((candidate) =>
    canSendAutomatically(practice, client, candidate),
  );
  if (
    channel &&
    (await claimAfterHoursReply(transaction, client.conversationId, period.closedSince))
  ) {
    await queueAutomaticMessage(transaction, client, channel, period.emergencyMessage);
  }
}
