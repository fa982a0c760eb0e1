import { createError } from "@longlead/shared/api/errors";
import { resolveTextIdentity } from "@longlead/shared/rules/identity";
import { canRetryMessage } from "@longlead/shared/rules/messageState";
import type { Message, MessageInput } from "@longlead/shared/schemas/messages";

import { writePractice } from "../changes/service";
import { getConversationClient } from "../clients/queries";
import type { MemberCaller, PracticeScope } from "../context";
import { refreshFailureMark } from "../conversations/queries";
import { getPractice } from "../practices/queries";
import { queueOutgoingMessage } from "./compose";
import { resolveContent, storeMessageOnce } from "./idempotency";
import { scheduleDispatch } from "./outgoing/status";
import { sendPlainAppMessage } from "./plainAppMessage";
import { findMessage, getMessage, requeueMessage } from "./queries";

/** Serves both `message:send` and `POST /messages`. */
export async function sendMessage(
  scope: PracticeScope,
  sender: MemberCaller,
  input: MessageInput,
): Promise<Message> {
  const appMessage = await sendPlainAppMessage(scope, sender, input);
  if (appMessage) return appMessage;

  if (input.channel !== "app" && !(await findMessage(scope, input.id)))
    await scope.rateLimiter.consumePoint("textsPerMember", sender.id);
  return storeMessageOnce(scope, sender, input.id, async (transaction) => {
    const client = await getConversationClient(transaction, input.conversationId);
    const content = await resolveContent(transaction, sender, input);
    return queueOutgoingMessage(transaction, client, {
      ...content,
      id: input.id,
      senderId: sender.id,
      channel: input.channel,
      displayed: input,
      isReply: true,
    });
  });
}

export function retryMessage(scope: PracticeScope, messageId: string): Promise<Message> {
  return writePractice(scope, async (transaction) => {
    const message = await getMessage(transaction, messageId);
    const client = await getConversationClient(transaction, message.conversationId);
    if (client.deletedAt) throw createError("client_deleted");
    if (!canRetryMessage(message, client.optOutKeyword !== null))
      throw createError("retry_unavailable");
    if (resolveTextIdentity(await getPractice(transaction)).sentAs !== message.sentAs)
      throw createError("identity_changed");

    await requeueMessage(transaction, messageId);
    await refreshFailureMark(transaction, message.conversationId);
    await scheduleDispatch(transaction, message.conversationId);
    return getMessage(transaction, messageId);
  });
}
