import { createError } from "@longlead/shared/api/errors";
import type { Page } from "@longlead/shared/schemas/common";
import type {
  CompanionHome,
  CompanionMessage,
  CompanionMessageQuery,
} from "@longlead/shared/schemas/companion";
import type { MessageInput } from "@longlead/shared/schemas/messages";

import { writePractice } from "../changes/service";
import { getClient } from "../clients/queries";
import type { ClientCaller, PracticeScope } from "../context";
import { getMediaFile, type MediaFile } from "../media/queries";
import { replyAfterHours } from "../messages/afterHours";
import { resolveContent, storeMessageOnce } from "../messages/idempotency";
import { insertMessage } from "../messages/insertQueries";
import { markDelivered } from "../messages/queries";
import { getPractice } from "../practices/queries";
import { listOpenSessions } from "../sessions/queries";
import { getAppMessage, listAppMessages } from "./queries";
import { toCompanionMessage, toCompanionSession } from "./views";

export async function getHome(scope: PracticeScope, client: ClientCaller): Promise<CompanionHome> {
  const [practice, sessions] = await Promise.all([
    getPractice(scope),
    listOpenSessions(scope, client.id),
  ]);
  return { practiceName: practice.name, sessions: sessions.map(toCompanionSession) };
}

export async function listClientMessages(
  scope: PracticeScope,
  client: ClientCaller,
  query: CompanionMessageQuery,
): Promise<Page<CompanionMessage>> {
  const page = await listAppMessages(scope, client, query);
  return { ...page, items: page.items.map(toCompanionMessage) };
}

export async function getClientMedia(
  scope: PracticeScope,
  client: ClientCaller,
  mediaId: string,
): Promise<MediaFile> {
  await getAppMessage(scope, client, { mediaId });
  return getMediaFile(scope, mediaId, "full");
}

export async function sendClientMessage(
  scope: PracticeScope,
  sender: ClientCaller,
  input: Pick<MessageInput, "id" | "body" | "mediaId">,
): Promise<CompanionMessage> {
  const message = await storeMessageOnce(scope, sender, input.id, async (transaction) => {
    const client = await getClient(transaction, sender.id);
    const stored = await insertMessage(transaction, {
      ...(await resolveContent(transaction, sender, input)),
      id: input.id,
      conversationId: client.conversationId,
      senderType: "client",
      senderId: client.id,
      channel: "app",
      status: "received",
      effect: "incoming",
    });
    await replyAfterHours(transaction, client, "app");
    return stored;
  });
  if (message.channel !== "app") throw createError("id_conflict");
  return toCompanionMessage(message);
}

export function recordDelivery(
  scope: PracticeScope,
  client: ClientCaller,
  messageIds: string[],
): Promise<void> {
  return writePractice(scope, (transaction) =>
    markDelivered(transaction, client.conversationId, messageIds),
  );
}
