import type { Receipt } from "@longlead/shared/rules/messageState";
import type { Message } from "@longlead/shared/schemas/messages";

import type { WriteScope } from "../../context";
import { refreshFailureMark } from "../../conversations/queries";
import { enqueueJob } from "../../jobs/queue";
import { setMessageStatus } from "../queries";

export function scheduleDispatch(
  transaction: WriteScope,
  conversationId: string,
  runAt?: Date,
): Promise<void> {
  return enqueueJob(
    transaction,
    "dispatchText",
    { conversationId },
    { key: conversationId, runAt },
  );
}

export async function changeMessageStatus(
  transaction: WriteScope,
  message: Message,
  receipt: Receipt,
  providerId: string | null = null,
): Promise<void> {
  await setMessageStatus(transaction, message.id, receipt, providerId);
  if (message.status === "failed" || receipt.status === "failed")
    await refreshFailureMark(transaction, message.conversationId);
  // The conversation's next text was waiting for this one.
  if (message.status === "queued" && message.sentAs === "practice")
    await scheduleDispatch(transaction, message.conversationId);
}
