import {
  type CompanionMessage,
  companionMessageSchema,
  type CompanionSession,
  companionSessionSchema,
} from "@longlead/shared/schemas/companion";
import type { Message } from "@longlead/shared/schemas/messages";
import type { Session } from "@longlead/shared/schemas/sessions";

export function toCompanionMessage(message: Message): CompanionMessage {
  const view = companionMessageSchema.parse(message);
  return view.mediaUrl
    ? { ...view, mediaUrl: view.mediaUrl.replace("/api/", "/api/companion/") }
    : view;
}

export function toCompanionSession(session: Session): CompanionSession {
  return companionSessionSchema.parse(session);
}
