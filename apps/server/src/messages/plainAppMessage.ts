import type { Message, MessageInput } from "@longlead/shared/schemas/messages";

import type { MemberCaller, PracticeScope } from "../context";
import { isUniqueViolation } from "../database/database";
import { insertIfClientLinked } from "./insertQueries";

type PlainContent = Pick<Message, "id" | "conversationId" | "body">;

/** Reading the row back would add about a third to the statement's time. */
function buildStoredMessage(
  { id, conversationId, body }: PlainContent,
  sender: MemberCaller,
  version: number,
  createdAt: string,
): Message {
  return {
    id,
    version,
    createdVersion: version,
    conversationId,
    senderType: "member",
    senderId: sender.id,
    senderName: sender.name,
    channel: "app",
    body,
    status: "sent",
    retryCount: 0,
    createdAt,
    mediaUrl: null,
    mediaType: null,
    mediaContentType: null,
    mediaExtension: null,
    mediaAspectRatio: null,
    mediaDownload: null,
    durationSec: null,
    sentAs: null,
    providerId: null,
    providerSentAt: null,
    failureReason: null,
    claimedByDeviceId: null,
    nudge: null,
  };
}

/**
 * Stores the common case, an app message without media, in one round trip. Returns undefined for
 * every other case, including a repeated id and every refusal, which the general path handles.
 */
export async function sendPlainAppMessage(
  { db, practiceId, clock, bus }: PracticeScope,
  sender: MemberCaller,
  { id, conversationId, body, mediaId, channel, sentAs }: MessageInput,
): Promise<Message | undefined> {
  if (mediaId || sentAs || !body?.trim() || (channel ?? "app") !== "app") return undefined;
  const conversation = await insertIfClientLinked(
    { db, practiceId, now: clock.getDate() },
    {
      id,
      conversationId,
      body,
      senderType: "member",
      senderId: sender.id,
      channel: "app",
      status: "sent",
      effect: "reply",
    },
  ).catch((error: unknown) => {
    if (!isUniqueViolation(error)) throw error;
  });
  if (!conversation?.lastMessageAt) return undefined;

  const message = buildStoredMessage(
    { id, conversationId, body },
    sender,
    conversation.version,
    conversation.lastMessageAt,
  );
  bus.publishMessage({
    type: "changes",
    practiceId,
    changes: { messages: [message], conversations: [conversation] },
  });
  return message;
}
