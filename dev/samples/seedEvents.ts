// History is written through the server's queries, so that nothing is sent to a provider.
import { randomUUID } from "node:crypto";

import { closeCallLog, openCallLog } from "@longlead/server/calls/callLog";
import { markCallDialed } from "@longlead/server/calls/queries";
import type { Transaction } from "@longlead/server/context";
import { clearUnread, recordActivity } from "@longlead/server/conversations/queries";
import { processMedia } from "@longlead/server/media/processing";
import { insertMedia } from "@longlead/server/media/queries";
import { insertMessage } from "@longlead/server/messages/insertQueries";
import { getPractice } from "@longlead/server/practices/queries";
import { settleSession } from "@longlead/server/sessions/lifecycle";
import * as sessions from "@longlead/server/sessions/queries";
import { MAX_VOICE_SECONDS } from "@longlead/shared/limits";
import { resolveCallIdentity, resolveTextIdentity } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Member } from "@longlead/shared/schemas/practices";
import { addMinutes } from "date-fns/addMinutes";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import { drawPetPhoto, readSample } from "./media";
import type { SampleEvent } from "./stories";

interface EventScope {
  transaction: Transaction;
  client: Client;
  member: Member | undefined;
}

async function seedMessage(
  { transaction, client, member }: EventScope,
  event: SampleEvent & { kind: "message" },
): Promise<void> {
  const media =
    event.media &&
    (await processMedia(
      event.media === "photo" ? await drawPetPhoto() : readSample("voice-30s.m4a"),
      MAX_VOICE_SECONDS,
    ));
  const message = await insertMessage(transaction, {
    id: randomUUID(),
    conversationId: client.conversationId,
    channel: media && event.channel === "sms" ? "mms" : event.channel,
    body: event.body ?? null,
    media: media && {
      ...(await insertMedia(transaction, media, null, transaction.now)),
      mediaType: media.mediaType,
      durationSec: media.durationSec ?? null,
    },
    ...(member
      ? { senderType: "member", senderId: member.id, status: "delivered", effect: "reply" }
      : { senderType: "client", senderId: client.id, status: "received", effect: "incoming" }),
    ...(member && event.channel === "sms" && resolveTextIdentity(await getPractice(transaction))),
  });
  if (member) await clearUnread(transaction, client.conversationId, message.createdAt);
}

async function seedCall(
  { transaction, client, member }: EventScope,
  durationSec: number,
): Promise<void> {
  const identity = resolveCallIdentity(await getPractice(transaction), { mobileE164: null });
  const call = await openCallLog(transaction, {
    ...identity,
    id: randomUUID(),
    conversationId: client.conversationId,
    memberId: member?.id ?? null,
    direction: member ? "out" : "in",
    remoteE164: client.mobileE164,
    providerCallId: randomUUID(),
  });
  if (member) await markCallDialed(transaction, call.id);
  await closeCallLog(transaction, call, {
    outcome: durationSec > 0 ? "completed" : "no_answer",
    durationSec,
    isFinal: true,
  });
}

async function seedBooking(
  { transaction, client, member }: EventScope,
  startsInMinutes: number,
): Promise<string> {
  const [pet] = client.pets;
  if (!pet || !member)
    throw new Error(`A sample session for ${client.firstName} needs a pet and a host`);
  const id = randomUUID();
  const scheduledAt = roundToNearestMinutes(addMinutes(transaction.now, startsInMinutes), {
    nearestTo: 15,
    roundingMethod: "floor",
  }).toISOString();
  const createdAt = await recordActivity(transaction, client.conversationId, {
    preview: { kind: "session", text: pet.name },
    effect: "neutral",
  });
  await sessions.insertSession(
    transaction,
    {
      id,
      clientId: client.id,
      petId: pet.id,
      hostId: member.id,
      bookedBy: member.id,
      scheduledAt,
      durationMin: 15,
    },
    createdAt,
  );
  return id;
}

async function seedConsult(scope: EventScope, notes: string): Promise<void> {
  const { transaction, client } = scope;
  const { id, hostId, hostName } = await sessions.getSession(
    transaction,
    await seedBooking(scope, 0),
  );
  const timestamp = transaction.now.toISOString();
  const attendance = {
    state: "left",
    connectionId: null,
    audioEnabled: true,
    videoEnabled: true,
    enteredAt: timestamp,
    lastSeenAt: timestamp,
  } as const;
  await sessions.saveParticipant(transaction, id, {
    ...attendance,
    id: hostId,
    type: "member",
    name: hostName,
  });
  await sessions.saveParticipant(transaction, id, {
    ...attendance,
    id: client.id,
    type: "client",
    name: `${client.firstName} ${client.lastName}`,
  });
  await sessions.markSessionLive(transaction, id, client.pets[0]?.vcpr?.id ?? "");
  await sessions.markSessionMet(transaction, id);
  await sessions.setSessionNotes(transaction, id, notes);
  await sessions.markSessionEnded(transaction, id, addMinutes(transaction.now, 11));
}

export async function seedEvent(present: EventScope, event: SampleEvent): Promise<void> {
  const scope = {
    ...present,
    transaction: {
      ...present.transaction,
      now: addMinutes(present.transaction.now, -event.minutesAgo),
    },
  };
  if (event.kind === "message") await seedMessage(scope, event);
  if (event.kind === "call") await seedCall(scope, event.durationSec);
  if (event.kind === "consult") await seedConsult(scope, event.notes);
  if (event.kind === "booking")
    await settleSession(present.transaction, await seedBooking(scope, event.startsInMinutes));
}
