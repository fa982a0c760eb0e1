import { type Href, router } from "expo-router";

import { t } from "@/i18n";
import { askToConfirm } from "@/stores/feedback";

let joinedConversationId: string | undefined;

/** Returns the function that clears the mark. */
export function markConsultJoined(conversationId: string): () => void {
  joinedConversationId = conversationId;
  return () => void (joinedConversationId = undefined);
}

export function isInConsultWith(conversationId: string | null): boolean {
  return joinedConversationId === conversationId;
}

/** Covering a consult with another screen leaves its room, so this asks first. */
export async function openOverConsult(href: Href): Promise<void> {
  const canOpen =
    joinedConversationId === undefined ||
    (await askToConfirm({
      title: t("consult.leaveTitle"),
      confirmLabel: t("consult.leave"),
      cancelLabel: t("consult.stay"),
    }));
  if (canOpen) router.push(href);
}
