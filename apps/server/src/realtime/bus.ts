import type { TypingEvent } from "@longlead/shared/realtime/events";
import type { ChangeSet } from "@longlead/shared/schemas/changes";
import type { SignalEnvelope } from "@longlead/shared/schemas/room";

export type BusMessage =
  | { type: "changes"; practiceId: string; changes: ChangeSet }
  | { type: "typing"; practiceId: string; event: TypingEvent; isVisibleToClient: boolean }
  | { type: "signal"; room: string; envelope: SignalEnvelope }
  | { type: "access_revoked" };

/** Delivers a message to the sockets of every server, at most once. */
export interface Bus {
  publishMessage(message: BusMessage): void;
}
