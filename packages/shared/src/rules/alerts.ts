import type { ChangeSet } from "../schemas/changes";
import { isClientWaiting } from "./sessionState";

/** An event that staff are notified about. It carries ids only, so it is safe to push. */
export interface StaffAlert {
  kind: "message" | "call" | "waiting";
  /** The id of the message, call or session; also the deduplication key. */
  recordId: string;
  conversationId: string | null;
}

export interface PushedAlert extends StaffAlert {
  practiceId: string;
}

export function listStaffAlerts({
  messages = [],
  calls = [],
  sessions = [],
}: ChangeSet): StaffAlert[] {
  const buildAlerts = (
    kind: StaffAlert["kind"],
    records: { id: string; conversationId: string | null }[],
  ): StaffAlert[] =>
    records.map(({ id, conversationId }) => ({ kind, recordId: id, conversationId }));

  const newMessages = messages.filter(
    (message) => message.senderType === "client" && message.version === message.createdVersion,
  );
  const newCalls = calls.filter(
    (call) => call.direction === "in" && call.version === call.createdVersion,
  );
  return [
    ...buildAlerts("message", newMessages),
    ...buildAlerts("call", newCalls),
    ...buildAlerts("waiting", sessions.filter(isClientWaiting)),
  ];
}
