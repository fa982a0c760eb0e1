// The API through which the dev page and the dev app operate the stand-ins.
import { randomUUID } from "node:crypto";

import type { Database } from "@longlead/server/database/database";
import express, { type Router } from "express";
import sql from "sql-template-tag";

import { drawPetPhoto, readSample } from "../samples/media";
import type { StandIns } from "../standIns/standIns";
import { callPractice } from "../standIns/telephony/calls";
import { addLeg, applyPhoneAction, type PhoneAction } from "../standIns/telephony/legs";
import type { MediaPart } from "../standIns/telephony/state";
import { sendTextBetweenPhones, sendTextToPractice } from "../standIns/telephony/texts";
import { readControlState } from "./readState";
import type { SampleAttachment } from "./types";

async function loadAttachment(name: SampleAttachment): Promise<MediaPart> {
  if (name === "photo") return { bytes: await drawPetPhoto(), contentType: "image/jpeg" };
  return name === "voice"
    ? { bytes: readSample("voice-5s.amr"), contentType: "audio/amr" }
    : { bytes: readSample("clip-2s.mp4"), contentType: "video/mp4" };
}

export function createControlRoutes(db: Database, standIns: StandIns): Router {
  const {
    push,
    telephony: { state },
  } = standIns;
  const isHosted = (number: string): boolean =>
    state.accounts.some(({ hostedNumbers }) => hostedNumbers.includes(number));

  return express
    .Router()
    .use(express.json())
    .get(
      "/state",
      async (_request, response) => void response.json(await readControlState(db, standIns)),
    )
    .get("/media/:sid", (request, response) => {
      const media = state.media.get(request.params.sid);
      if (media) response.type(media.contentType).send(media.bytes);
      else response.sendStatus(404);
    })
    .post("/texts", async (request, response) => {
      const { attachment, ...fields } = request.body as {
        from: string;
        to: string;
        body: string;
        attachment?: SampleAttachment;
      };
      const text = { ...fields, media: attachment ? [await loadAttachment(attachment)] : [] };
      if (isHosted(text.to)) await sendTextToPractice(state, text);
      else sendTextBetweenPhones(state, text);
      response.sendStatus(204);
    })
    .post("/calls", (request, response) => {
      const call = request.body as { from: string; to: string; isWithheld?: boolean };
      if (isHosted(call.to)) callPractice(state, call);
      else addLeg(state, { from: call.from, to: call.to, accountId: null });
      response.sendStatus(204);
    })
    .post("/calls/:sid", (request, response) => {
      const leg = state.legs.find(({ sid }) => sid === request.params.sid);
      if (leg) applyPhoneAction(state, leg, (request.body as { action: PhoneAction }).action);
      response.sendStatus(leg ? 204 : 404);
    })
    .post("/push/devices/:token", (request, response) => {
      response.json(push.pendingAlerts.get(request.params.token) ?? []);
      push.pendingAlerts.set(request.params.token, []);
    })
    .post("/push/test", async (_request, response) => {
      const newestConversations = await db.queryRows<{
        conversationId: string;
        practiceId: string;
      }>(sql`
        SELECT DISTINCT ON (practice_id) id AS "conversationId", practice_id AS "practiceId"
        FROM conversations ORDER BY practice_id, last_message_at DESC NULLS LAST`);
      for (const target of newestConversations)
        await push.notifyStaff([...push.pendingAlerts.keys()], {
          ...target,
          kind: "message",
          recordId: randomUUID(),
        });
      response.sendStatus(204);
    });
}
