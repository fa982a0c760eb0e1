import { randomUUID } from "node:crypto";

import { createError, createFieldError } from "@longlead/shared/api/errors";
import { MAX_MMS_AUDIO_BYTES } from "@longlead/shared/limits";
import {
  hasPhoneNumber,
  matchesDisplayedIdentity,
  type MessageRoute,
  resolveMessageRoute,
} from "@longlead/shared/rules/identity";
import { getBodyLengthError } from "@longlead/shared/rules/messageState";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Channel, DisplayedIdentity, Message } from "@longlead/shared/schemas/messages";
import type { Practice } from "@longlead/shared/schemas/practices";

import type { Transaction } from "../context";
import { getConversation, restorePreview } from "../conversations/queries";
import type { MediaSummary } from "../media/queries";
import { getPractice } from "../practices/queries";
import { insertMessage } from "./insertQueries";
import { scheduleDispatch } from "./outgoing/status";

export interface OutgoingMessage {
  id: string;
  /** Null for an automatic message. */
  senderId: string | null;
  /** Without one, app chat is used if the client is linked, and otherwise SMS. */
  channel?: Channel | null;
  displayed?: DisplayedIdentity;
  body: string | null;
  encryptedBody?: string;
  media?: MediaSummary;
  /** Invites, booking notices and automatic messages do not answer the client. */
  isReply: boolean;
}

export function canReceiveTexts(client: Client): boolean {
  return hasPhoneNumber(client) && !client.optOutKeyword;
}

function assertTextable(
  practice: Practice,
  client: Client,
  route: MessageRoute & { channel: "sms" },
  { displayed = {}, body, media }: OutgoingMessage,
): void {
  const lengthError = getBodyLengthError(body ?? "", "sms");
  if (lengthError) throw createFieldError("body", lengthError);
  if (!hasPhoneNumber(client)) throw createError("no_reply_number");
  if (client.optOutKeyword) throw createError("opted_out");
  if (!matchesDisplayedIdentity(route, displayed)) throw createError("identity_changed");
  if (media && route.sentAs === "practice" && !practice.supportsMms)
    throw createError("mms_unsupported");
  if (media?.mediaType === "audio" && media.mmsByteCount > MAX_MMS_AUDIO_BYTES) {
    throw createError("too_large", { message: "This recording is too large to send by text." });
  }
}

/** Applies the sent-as rule, stores a message from the practice, and queues it for delivery. */
export async function queueOutgoingMessage(
  transaction: Transaction,
  client: Client,
  outgoing: OutgoingMessage,
): Promise<Message> {
  if (client.deletedAt) throw createError("client_deleted");
  if (outgoing.channel === "app" && !client.companionLinked) throw createError("channel_changed");
  const practice = await getPractice(transaction);
  const route = resolveMessageRoute(practice, client, outgoing.channel ?? "app");
  if (route.channel === "sms") assertTextable(practice, client, route, outgoing);
  else if (!outgoing.channel && outgoing.displayed?.sentAs) throw createError("identity_changed");

  const message = await insertMessage(transaction, {
    ...outgoing,
    ...route,
    conversationId: client.conversationId,
    senderType: "member",
    channel: route.channel === "sms" && outgoing.media ? "mms" : route.channel,
    status: route.channel === "app" ? "sent" : "queued",
    // A text from the member's own phone answers the client only once it has been sent.
    effect: outgoing.isReply && route.sentAs !== "mobile" ? "reply" : "neutral",
  });
  if (route.sentAs === "practice") await scheduleDispatch(transaction, client.conversationId);
  return message;
}

/** An automatic message never uses a member's mobile. */
export function canSendAutomatically(
  practice: Practice,
  client: Client,
  channel: "app" | "sms",
): boolean {
  if (client.deletedAt) return false;
  if (channel === "app") return client.companionLinked;
  return (
    canReceiveTexts(client) && resolveMessageRoute(practice, client, channel).sentAs === "practice"
  );
}

/** The Inbox keeps previewing the last thing that a person wrote. */
export async function queueAutomaticMessage(
  transaction: Transaction,
  client: Client,
  channel: "app" | "sms",
  body: string,
): Promise<void> {
  const conversation = await getConversation(transaction, client.conversationId);
  await queueOutgoingMessage(transaction, client, {
    id: randomUUID(),
    senderId: null,
    channel,
    displayed: { sentAs: "practice" },
    body,
    isReply: false,
  });
  await restorePreview(transaction, conversation);
}
