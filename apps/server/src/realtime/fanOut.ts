import type { ChangeSet } from "@longlead/shared/schemas/changes";

import { toCompanionMessage, toCompanionSession } from "../companion/views";
import { buildRoster } from "../sessions/roster";
import type { BusMessage } from "./bus";
import { getClientRoom, getSessionRoom, getStaffRoom } from "./rooms";
import type { AppNamespace, Namespaces } from "./socketTypes";

function emitLocally(namespace: AppNamespace, room: string, event: string, payload: unknown): void {
  if (namespace.adapter.rooms.has(room)) namespace.local.to(room).emit(event, payload);
}

function emitChanges(
  { staff, companion }: Namespaces,
  practiceId: string,
  changes: ChangeSet,
): void {
  const emitToStaff = (event: string, record: object): void =>
    emitLocally(staff, getStaffRoom(practiceId), event, record);
  const emitToClient = (conversationId: string, event: string, view: object): void =>
    emitLocally(companion, getClientRoom(practiceId, conversationId), event, view);

  // Clients go first, because the other records refer to them.
  for (const client of changes.clients ?? []) emitToStaff("client:update", client);
  for (const message of changes.messages ?? []) {
    const isNew = message.version === message.createdVersion;
    if (isNew && message.channel === "app")
      emitToClient(message.conversationId, "message:new", toCompanionMessage(message));
    emitToStaff(isNew ? "message:new" : "message:status", message);
  }
  for (const session of changes.sessions ?? []) {
    for (const namespace of [staff, companion]) {
      emitLocally(
        namespace,
        getSessionRoom(practiceId, session.id),
        "room:roster",
        buildRoster(session),
      );
    }
    emitToClient(session.conversationId, "session:update", toCompanionSession(session));
    emitToStaff("session:update", session);
  }
  for (const call of changes.calls ?? []) emitToStaff("call:update", call);
  for (const conversation of changes.conversations ?? [])
    emitToStaff("conversation:update", conversation);
  for (const practice of changes.practices ?? []) emitToStaff("practice:update", practice);
}

/** Turns a bus message into events for the sockets that are connected to this server. */
export function emitBusMessage(
  namespaces: Namespaces,
  message: Exclude<BusMessage, { type: "access_revoked" }>,
): void {
  const { staff, companion } = namespaces;
  switch (message.type) {
    case "changes":
      return emitChanges(namespaces, message.practiceId, message.changes);
    case "signal":
      emitLocally(staff, message.room, "room:signal", message.envelope);
      return emitLocally(companion, message.room, "room:signal", message.envelope);
    case "typing":
      if (message.isVisibleToClient) {
        emitLocally(
          companion,
          getClientRoom(message.practiceId, message.event.conversationId),
          "typing",
          message.event,
        );
      }
      return emitLocally(staff, getStaffRoom(message.practiceId), "typing", message.event);
  }
}
