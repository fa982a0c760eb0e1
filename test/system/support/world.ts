import { randomUUID } from "node:crypto";

import { drawPetPhoto } from "@longlead/dev/samples/media";
import { getRevision } from "@longlead/server/changes/queries";
import { callsApi } from "@longlead/shared/api/calls";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { MINUTE_MS } from "@longlead/shared/durations";

import { createScenario, linkCompanion } from "../../support/actors";
import type { Stack } from "../../support/stack";

export const CLINICAL_NOTE = "Suspected mast cell tumour";
export const SMS_BODY = "Sent by text only";

/** A practice with one record of every kind. */
export async function createWorld(stack: Stack) {
  const { practice, vet, client } = await createScenario(stack);
  const companion = await linkCompanion(stack, client);
  const photo = await drawPetPhoto(120);
  const appMedia = await vet.uploadMedia(photo);
  const smsMedia = await vet.uploadMedia(photo);
  const message = await vet.sendMessage(client, { mediaId: appMedia.id });
  const text = await vet.sendMessage(client, {
    channel: "sms",
    body: SMS_BODY,
    mediaId: smsMedia.id,
  });
  await vet.confirmVcpr(client);
  const session = await vet.bookSession(client);
  await vet.api.sendRequest(sessionsApi.saveNotes, {
    id: session.id,
    body: { baseNotes: "", notes: CLINICAL_NOTE },
  });
  const admission = await vet.api.sendRequest(sessionsApi.joinSession, { id: session.id });
  const call = await vet.api.sendRequest(callsApi.placeCall, {
    body: { id: randomUUID(), clientId: client.id, fromDevice: true },
  });

  return {
    practice,
    vet,
    client,
    companion,
    photo,
    appMedia,
    smsMedia,
    message,
    text,
    session,
    admission,
    call,
    petId: client.pets[0]!.id,
    /** Every write to a practice's records moves this number. */
    async readSettledRevision() {
      await stack.waitForDueJobs();
      await Promise.all(stack.telephony.state.pendingDeliveries);
      return getRevision(practice.scope);
    },
  };
}
export type World = Awaited<ReturnType<typeof createWorld>>;

/** A world for a whole file. Its presence and nudge deadlines have passed, so no job writes to it. */
export async function createSettledWorld(stack: Stack): Promise<World> {
  const world = await createWorld(stack);
  await stack.advanceClock(3 * MINUTE_MS);
  return world;
}
