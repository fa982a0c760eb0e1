// No provider can send from a personal mobile, so the member's own phone sends these texts.
import { createError } from "@longlead/shared/api/errors";
import { isPendingDeviceText } from "@longlead/shared/rules/messageState";
import type { DeviceText, DeviceTextResult, Message } from "@longlead/shared/schemas/messages";

import { writePractice } from "../changes/service";
import { getConversationClient } from "../clients/queries";
import type { PracticeScope, Transaction } from "../context";
import { clearNeedsReply } from "../conversations/queries";
import { getOutgoingText } from "./outgoing/queries";
import { changeMessageStatus } from "./outgoing/status";
import { getMessage, setDeviceClaim } from "./queries";

async function getOwnMessage(
  transaction: Transaction,
  memberId: string,
  messageId: string,
): Promise<Message> {
  const message = await getMessage(transaction, messageId);
  if (message.senderId !== memberId) throw createError("author_required");
  return message;
}

function createAlreadyOpenedError(): Error {
  return createError("wrong_state", {
    message: "This text has already been opened or sent on one of your devices.",
  });
}

export function claimDeviceText(
  scope: PracticeScope,
  memberId: string,
  messageId: string,
  deviceId: string,
): Promise<DeviceText> {
  return writePractice(scope, async (transaction) => {
    const message = await getOwnMessage(transaction, memberId, messageId);
    if (!isPendingDeviceText(message) || message.claimedByDeviceId)
      throw createAlreadyOpenedError();
    const client = await getConversationClient(transaction, message.conversationId);
    if (client.deletedAt) throw createError("client_deleted");
    if (client.optOutKeyword) throw createError("opted_out");

    await setDeviceClaim(transaction, messageId, deviceId);
    const { body } = await getOutgoingText(transaction, messageId);
    return { message: await getMessage(transaction, messageId), toE164: client.mobileE164, body };
  });
}

export function reportDeviceText(
  scope: PracticeScope,
  memberId: string,
  messageId: string,
  result: DeviceTextResult,
): Promise<Message> {
  return writePractice(scope, async (transaction) => {
    const message = await getOwnMessage(transaction, memberId, messageId);
    if (!isPendingDeviceText(message)) return message;

    if (result === "cancelled") {
      await setDeviceClaim(transaction, messageId, null);
    } else if (result === "discarded") {
      if (message.claimedByDeviceId) throw createAlreadyOpenedError();
      await changeMessageStatus(transaction, message, {
        status: "failed",
        failureReason: "discarded",
      });
    } else {
      await changeMessageStatus(transaction, message, { status: "sent", failureReason: null });
      await clearNeedsReply(transaction, message.conversationId, message.createdAt);
    }
    return getMessage(transaction, messageId);
  });
}
