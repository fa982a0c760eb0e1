import { randomUUID } from "node:crypto";

import type { Client } from "@longlead/shared/schemas/clients";
import { mediaTypeSchema } from "@longlead/shared/schemas/media";

import { writePractice } from "../../changes/service";
import { getClient, saveTextConsent, touchClient } from "../../clients/queries";
import { findOrCreateSender } from "../../clients/unknownClients";
import type { PracticeScope, Transaction } from "../../context";
import { enqueueJob } from "../../jobs/queue";
import { MAX_DOWNLOAD_ATTEMPTS } from "../../media/service";
import { parseRemoteNumber } from "../../providers/telephony/statuses";
import type { IncomingText } from "../../providers/telephony/wireSchemas";
import { replyAfterHours } from "../afterHours";
import { insertMessage } from "../insertQueries";
import { hasIncomingText } from "../queries";
import { removeLayoutParts } from "./attachments";

const OPT_OUT_KEYWORDS = [
  "STOP",
  "STOPALL",
  "UNSUBSCRIBE",
  "CANCEL",
  "END",
  "QUIT",
  "REVOKE",
  "OPTOUT",
];
const OPT_IN_KEYWORDS = ["START", "UNSTOP", "YES"];
const SENDER_NAME_PATTERN = /^[^+].{0,39}/u;

function normalizeSender(from: string): string {
  return parseRemoteNumber(from) ?? SENDER_NAME_PATTERN.exec(from.trim())?.[0] ?? "Withheld";
}

/** Returns the client as it stands after any opt-out or opt-in keyword in `body`. */
async function applyConsentKeyword(
  transaction: Transaction,
  client: Client,
  body: string,
  sentAt: Date,
): Promise<Client> {
  const keyword = body.trim().toUpperCase();
  const isOptOut = OPT_OUT_KEYWORDS.includes(keyword);
  if (!isOptOut && !OPT_IN_KEYWORDS.includes(keyword)) return client;
  await saveTextConsent(transaction, client.mobileE164, isOptOut ? keyword : null, sentAt);
  await touchClient(transaction, client.id);
  return getClient(transaction, client.id);
}

/** Stores one message for each media part. `providerSentAt` is given for a text found by the sweep. */
export function receiveText(
  scope: PracticeScope,
  text: IncomingText,
  providerSentAt?: Date,
): Promise<void> {
  return writePractice(scope, async (transaction) => {
    if (await hasIncomingText(transaction, text.providerId)) return;
    const sender = await findOrCreateSender(transaction, normalizeSender(text.from));
    const client = await applyConsentKeyword(
      transaction,
      sender,
      text.body,
      providerSentAt ?? transaction.now,
    );
    const mediaParts = removeLayoutParts(text.media);

    for (const [partIndex, media] of (mediaParts.length > 0 ? mediaParts : [undefined]).entries()) {
      const message = await insertMessage(transaction, {
        id: randomUUID(),
        conversationId: client.conversationId,
        senderType: "client",
        senderId: client.id,
        channel: media ? "mms" : "sms",
        status: "received",
        effect: "incoming",
        body: (partIndex === 0 && text.body) || null,
        media: media && {
          id: null,
          mediaType: mediaTypeSchema.catch("file").parse(media.contentType.split("/")[0]),
          durationSec: null,
        },
        providerId: text.providerId,
        providerSentAt,
      });
      if (media)
        await enqueueJob(
          transaction,
          "downloadAttachment",
          { messageId: message.id, media, partIndex },
          { maxAttempts: MAX_DOWNLOAD_ATTEMPTS },
        );
    }
    await replyAfterHours(transaction, client, "sms");
  });
}
