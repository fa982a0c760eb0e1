import { createFieldError } from "@longlead/shared/api/errors";
import { LINK_CODE_LENGTH } from "@longlead/shared/limits";
import type { CompanionLink } from "@longlead/shared/schemas/companion";
import type { InviteInput, Message } from "@longlead/shared/schemas/messages";
import { addHours } from "date-fns/addHours";

import { writePractice } from "../changes/service";
import { getClient } from "../clients/queries";
import type { Context, MemberCaller, PracticeScope, Transaction } from "../context";
import { queueOutgoingMessage } from "../messages/compose";
import { storeMessageOnce } from "../messages/idempotency";
import { getPractice } from "../practices/queries";
import { createCode, createToken } from "../security/secrets";
import { replaceCompanionAccess } from "./access";
import { findLinkCode, insertLinkCode } from "./queries";

/** Omits 0, 1, I, L and O, which are easily misread. */
const LINK_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const LINK_CODE_LIFETIME_HOURS = 72;

/** Issues a link code. Only `encryptedBody` contains it; `body` is what the thread shows. */
export async function createInviteText(
  transaction: Transaction,
  clientId: string,
  introduction: string,
): Promise<{ body: string; encryptedBody: string }> {
  const { secrets, settings, now } = transaction;
  const code = createCode(LINK_CODE_ALPHABET, LINK_CODE_LENGTH);
  await insertLinkCode(
    transaction,
    clientId,
    secrets.hashCode(code),
    addHours(now, LINK_CODE_LIFETIME_HOURS),
  );

  // The code travels in the fragment, which browsers do not send to a server.
  const formatInvite = (fragment: string, visibleCode: string): string =>
    `${introduction} Get the free Longlead app at ${settings.PUBLIC_URL}/companion/${fragment} and enter the code ${visibleCode} within 3 days.`;
  return {
    body: formatInvite("", "•".repeat(LINK_CODE_LENGTH)),
    encryptedBody: secrets.encryptText("invite_body", formatInvite(`#${code}`, code)),
  };
}

export async function sendInvite(
  scope: PracticeScope,
  sender: MemberCaller,
  clientId: string,
  input: InviteInput,
): Promise<Message> {
  await scope.rateLimiter.consumePoint("textsPerMember", sender.id);
  return storeMessageOnce(scope, sender, input.id, async (transaction) => {
    const client = await getClient(transaction, clientId);
    const { name } = await getPractice(transaction);
    const text = await createInviteText(
      transaction,
      clientId,
      `${name} invites you to chat and hold video consults.`,
    );
    return queueOutgoingMessage(transaction, client, {
      ...text,
      id: input.id,
      senderId: sender.id,
      channel: "sms",
      displayed: input,
      isReply: false,
    });
  });
}

async function getLinkCode(
  { db, secrets, clock }: Context,
  code: string,
): Promise<{ practiceId: string; clientId: string }> {
  const linkCode = await findLinkCode(db, secrets.hashCode(code), clock.getDate());
  if (!linkCode)
    throw createFieldError(
      "code",
      "This code is wrong, used or expired. Ask your practice for a new one.",
    );
  return linkCode;
}

export async function redeemLinkCode(
  context: Context,
  code: string,
  remoteAddress: string,
): Promise<CompanionLink> {
  await context.rateLimiter.consumePoint("linkAttemptsPerAddress", remoteAddress);
  const { practiceId, clientId } = await getLinkCode(context, code);
  await context.rateLimiter.refundPoint("linkAttemptsPerAddress", remoteAddress);

  return writePractice({ ...context, practiceId }, async (transaction) => {
    // Reading the code again under the lock makes it single-use.
    await getLinkCode(transaction, code);
    const token = createToken();
    await replaceCompanionAccess(transaction, clientId, token);
    const { conversationId } = await getClient(transaction, clientId);
    return { token, conversationId, practiceName: (await getPractice(transaction)).name };
  });
}
