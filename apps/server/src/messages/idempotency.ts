import { createError, createFieldError } from "@longlead/shared/api/errors";
import type { Message, MessageInput } from "@longlead/shared/schemas/messages";

import { writePractice } from "../changes/service";
import type { Caller, PracticeScope, Transaction } from "../context";
import { getUpload, type MediaSummary } from "../media/queries";
import { findMessage } from "./queries";

/** Runs `storeMessage` unless the sender has already stored a message with this id. */
export function storeMessageOnce(
  scope: PracticeScope,
  sender: Caller,
  messageId: string,
  storeMessage: (transaction: Transaction) => Promise<Message>,
): Promise<Message> {
  return writePractice(scope, async (transaction) => {
    const existing = await findMessage(transaction, messageId);
    if (existing && existing.senderId !== sender.id) throw createError("id_conflict");
    return existing ?? storeMessage(transaction);
  });
}

export async function resolveContent(
  transaction: Transaction,
  sender: Caller,
  { body, mediaId }: Pick<MessageInput, "body" | "mediaId">,
): Promise<{ body: string | null; media?: MediaSummary }> {
  const text = body?.trim() ? body : null;
  if (!text && !mediaId) throw createFieldError("body", "Write a message first.");
  return {
    body: text,
    media: mediaId ? await getUpload(transaction, mediaId, sender.id) : undefined,
  };
}
