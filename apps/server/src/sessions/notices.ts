import { randomUUID } from "node:crypto";

import { formatFullDateTime } from "@longlead/shared/format/time";
import type { Practice } from "@longlead/shared/schemas/practices";
import type { Session } from "@longlead/shared/schemas/sessions";

import { getConversationClient } from "../clients/queries";
import { createInviteText } from "../companion/invites";
import type { PracticeScope, Transaction } from "../context";
import { enqueueJob, type JobInput, type SessionChange } from "../jobs/queue";
import { canReceiveTexts, queueOutgoingMessage } from "../messages/compose";
import { getPractice } from "../practices/queries";
import { getSession } from "./queries";

function describeChange(session: Session, change: SessionChange, { timezone }: Practice): string {
  const time = formatFullDateTime(session.scheduledAt, timezone);
  const descriptions: Record<SessionChange, string> = {
    booked: `is booked for ${time}`,
    rescheduled: `has moved to ${time}`,
    starting: "is starting now",
    cancelled: `on ${time} is cancelled`,
  };
  return `Your video consult for ${session.petName} ${descriptions[change]}.`;
}

/** Tells the client in their conversation, and by push and mail where those are available. */
export async function notifyClient(
  transaction: Transaction,
  memberId: string,
  session: Session,
  change: SessionChange,
): Promise<void> {
  const practice = await getPractice(transaction);
  const client = await getConversationClient(transaction, session.conversationId);
  const description = describeChange(session, change, practice);
  const message = { id: randomUUID(), senderId: memberId, isReply: false };

  if (client.companionLinked) {
    await queueOutgoingMessage(transaction, client, { ...message, body: description });
    if (transaction.push)
      await enqueueJob(transaction, "pushSessionChange", { sessionId: session.id, change });
  } else if (canReceiveTexts(client)) {
    const body = `${practice.name}: ${description}`;
    const text =
      change === "cancelled" ? { body } : await createInviteText(transaction, client.id, body);
    await queueOutgoingMessage(transaction, client, { ...message, ...text });
  }
  if (transaction.mailer && client.email)
    await enqueueJob(
      transaction,
      "mailSessionChange",
      { sessionId: session.id, change },
      { maxAttempts: 8 },
    );
}

export async function pushSessionChange(
  scope: PracticeScope,
  { sessionId, change }: JobInput<"pushSessionChange">,
): Promise<void> {
  const [session, practice] = await Promise.all([getSession(scope, sessionId), getPractice(scope)]);
  await scope.push?.notifyClient(session.clientId, {
    title: practice.name,
    body: describeChange(session, change, practice),
  });
}

export async function mailSessionChange(
  scope: PracticeScope,
  { sessionId, change }: JobInput<"mailSessionChange">,
): Promise<void> {
  const [session, practice] = await Promise.all([getSession(scope, sessionId), getPractice(scope)]);
  const client = await getConversationClient(scope, session.conversationId);
  if (!client.email) return;
  const joinHint =
    change === "cancelled"
      ? []
      : [`Join in the Longlead app: ${scope.settings.PUBLIC_URL}/companion/`];
  await scope.mailer?.sendMail({
    to: client.email,
    subject: `Video consult for ${session.petName} at ${practice.name}`,
    text: [
      `Hello ${client.firstName},`,
      describeChange(session, change, practice),
      ...joinHint,
      practice.name,
    ].join("\n\n"),
  });
}
