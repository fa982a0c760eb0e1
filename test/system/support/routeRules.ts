// Written apart from the endpoint definitions, so that a wrong `access` there fails a test.
import { randomUUID } from "node:crypto";

import { signWebhook } from "@longlead/dev/standIns/telephony/webhooks";
import type { Credentials } from "@longlead/shared/api/client";

import { createPhoneNumber } from "../../support/actors";
import type { World } from "./world";

/** `owner` is the vet who made the record: support staff must be refused. */
export type Audience = "anyone" | "any_member" | "staff" | "owner" | "client" | "provider";

export interface SampleRequest {
  id?: string;
  query?: Record<string, string>;
  body?: any;
  /** True when the request names one of the world's records somewhere other than in its path. */
  hasForeignId?: boolean;
}

type Rule = [Audience, (world: World) => SampleRequest];

const buildEmpty = () => ({});
const buildMark = ({ client, message }: World) => ({
  id: client.conversationId,
  body: { seenThrough: message.createdAt },
});
const buildCallWebhook = ({ practice, call, vet }: World) => ({
  id: practice.id,
  query: { call: call.id, member: vet.id, round: "1" },
  body: {
    CallSid: randomUUID(),
    From: createPhoneNumber(),
    CallStatus: "completed",
    CallDuration: "5",
    Digits: "1",
    DialCallStatus: "completed",
    DialCallDuration: "5",
  },
});
const CALL_WEBHOOK_PATHS = [
  "voice",
  "incoming/whisper",
  "incoming/accept",
  "incoming/result",
  "incoming/recording",
  "bridge/answer",
  "bridge/connect",
  "bridge/member-status",
  "bridge/client-status",
  "bridge/result",
];

export const ROUTE_RULES: Record<string, Rule> = {
  "GET /health": ["anyone", buildEmpty],
  "POST /auth/start": ["anyone", () => ({ body: { returnTo: "longlead://callback" } })],
  "GET /auth/return": ["anyone", () => ({ query: { state: "state", code: "code" } })],
  "POST /auth/finish": [
    "anyone",
    () => ({ body: { attempt: "attempt", code: "code", state: "state" } }),
  ],
  "POST /companion/link": ["anyone", () => ({ body: { code: "ABCD2345" } })],
  "GET /provider-media": ["anyone", ({ smsMedia }) => ({ query: { grant: smsMedia.id } })],
  "GET /me": ["any_member", buildEmpty],
  "POST /me/devices": ["any_member", () => ({ body: { token: "device" } })],
  "POST /auth/sign-out": ["any_member", buildEmpty],
  "GET /membership": ["staff", buildEmpty],
  "PATCH /membership": ["staff", () => ({ body: { takesCalls: true } })],
  "POST /membership/mobile": ["staff", () => ({ body: { mobileE164: createPhoneNumber() } })],
  "POST /membership/mobile/confirm": ["staff", () => ({ body: { code: "123456" } })],
  "GET /changes": ["staff", () => ({ query: { after: "0" } })],
  "GET /clients": ["staff", () => ({ query: { q: "dana", limit: "10", cursor: "" } })],
  "POST /clients": [
    "staff",
    () => ({
      body: {
        firstName: "Ann",
        lastName: "Lee",
        mobileE164: createPhoneNumber(),
        email: "a@example.com",
        pets: [{ name: "Rex", species: "dog", birthDate: "2020-01-01" }],
      },
    }),
  ],
  "GET /clients/:id": ["staff", ({ client }) => ({ id: client.id })],
  "PATCH /clients/:id": [
    "staff",
    ({ client, petId }) => ({
      id: client.id,
      body: {
        firstName: "Ann",
        pets: [{ id: petId, name: "Rex", species: "dog" }],
        knownPetIds: [petId],
      },
    }),
  ],
  "DELETE /clients/:id": ["staff", ({ client }) => ({ id: client.id })],
  "POST /clients/:id/merge": [
    "staff",
    ({ client }) => ({ id: client.id, body: { targetClientId: client.id } }),
  ],
  "POST /clients/:id/invite": [
    "staff",
    ({ client }) => ({ id: client.id, body: { id: randomUUID(), sentAs: "practice" } }),
  ],
  "POST /clients/:id/unlink": ["staff", ({ client }) => ({ id: client.id })],
  "GET /pets/:id/vcpr": ["staff", ({ petId }) => ({ id: petId })],
  "POST /pets/:id/vcpr": ["owner", ({ petId }) => ({ id: petId, body: { note: "Seen" } })],
  "POST /pets/:id/vcpr/withdraw": [
    "owner",
    ({ petId }) => ({ id: petId, body: { reason: "Moved" } }),
  ],
  "GET /conversations": [
    "staff",
    () => ({ query: { q: "dana", filter: "video_today", cursor: "" } }),
  ],
  "GET /conversations/:id/messages": [
    "staff",
    ({ client }) => ({ id: client.conversationId, query: { limit: "10", cursor: "" } }),
  ],
  "POST /conversations/:id/read": ["staff", buildMark],
  "POST /conversations/:id/done": ["staff", buildMark],
  "POST /messages": [
    "staff",
    ({ client }) => ({
      hasForeignId: true,
      body: {
        id: randomUUID(),
        conversationId: client.conversationId,
        body: "Hi",
        channel: "app",
        mediaId: null,
      },
    }),
  ],
  "GET /messages/:id": ["staff", ({ message }) => ({ id: message.id })],
  "POST /messages/:id/retry": ["staff", ({ text }) => ({ id: text.id })],
  "GET /device-texts": ["staff", buildEmpty],
  "POST /messages/:id/claim": [
    "owner",
    ({ text }) => ({ id: text.id, body: { deviceId: randomUUID() } }),
  ],
  "POST /messages/:id/device-result": [
    "owner",
    ({ text }) => ({ id: text.id, body: { result: "sent" } }),
  ],
  "POST /media": ["staff", ({ photo }) => ({ body: photo })],
  "GET /media/:id": ["staff", ({ appMedia }) => ({ id: appMedia.id, query: { variant: "mms" } })],
  "GET /sessions": [
    "staff",
    ({ client }) => ({ query: { clientId: client.id, scope: "all", cursor: "" } }),
  ],
  "POST /sessions": [
    "staff",
    ({ client, petId, vet }) => ({
      hasForeignId: true,
      body: {
        clientId: client.id,
        petId,
        hostId: vet.id,
        durationMin: 15,
        scheduledAt: "2090-01-01T10:00:00Z",
      },
    }),
  ],
  "GET /sessions/:id": ["staff", ({ session }) => ({ id: session.id })],
  "PATCH /sessions/:id": [
    "owner",
    ({ session, vet }) => ({ id: session.id, body: { durationMin: 30, hostId: vet.id } }),
  ],
  "POST /sessions/:id/join": ["staff", ({ session }) => ({ id: session.id })],
  "POST /sessions/:id/end": ["owner", ({ session }) => ({ id: session.id })],
  "POST /sessions/:id/cancel": ["owner", ({ session }) => ({ id: session.id })],
  "PUT /sessions/:id/notes": [
    "staff",
    ({ session }) => ({ id: session.id, body: { notes: "More", baseNotes: "" } }),
  ],
  "GET /calls": ["staff", () => ({ query: { filter: "all", cursor: "" } })],
  "POST /calls": [
    "staff",
    ({ client }) => ({
      hasForeignId: true,
      body: { id: randomUUID(), clientId: client.id, to: "2025550143", fromDevice: true },
    }),
  ],
  "GET /calls/:id": ["staff", ({ call }) => ({ id: call.id })],
  "PATCH /calls/:id": ["staff", ({ call }) => ({ id: call.id, body: { note: "Note" } })],
  "POST /calls/:id/hang-up": ["owner", ({ call }) => ({ id: call.id })],
  "POST /calls/:id/device-result": [
    "owner",
    ({ call }) => ({ id: call.id, body: { outcome: "completed", durationSec: 60 } }),
  ],
  "GET /companion/home": ["client", buildEmpty],
  "GET /companion/messages": ["client", () => ({ query: { afterVersion: "0", cursor: "" } })],
  "GET /companion/messages/:id": ["client", ({ message }) => ({ id: message.id })],
  "POST /companion/media": ["client", ({ photo }) => ({ body: photo })],
  "GET /companion/media/:id": ["client", ({ appMedia }) => ({ id: appMedia.id })],
  "POST /companion/sessions/:id/join": ["client", ({ session }) => ({ id: session.id })],
  "POST /telephony/:id/message": [
    "provider",
    ({ practice, client }) => ({
      id: practice.id,
      body: { MessageSid: randomUUID(), From: client.mobileE164, Body: "Hi", NumMedia: "0" },
    }),
  ],
  "POST /telephony/:id/message-status": [
    "provider",
    ({ practice }) => ({
      id: practice.id,
      query: { attempt: randomUUID() },
      body: { MessageSid: "SM1", MessageStatus: "failed", ErrorCode: "30003" },
    }),
  ],
  ...Object.fromEntries(
    CALL_WEBHOOK_PATHS.map((path): [string, Rule] => [
      `POST /telephony/:id/${path}`,
      ["provider", buildCallWebhook],
    ]),
  ),
};

export const EVENT_SAMPLES: Record<string, (world: World) => object> = {
  heartbeat: buildEmpty,
  typing: ({ client }) => ({ conversationId: client.conversationId, isAppChat: true }),
  "message:send": ({ client, message }) => ({
    id: message.id,
    conversationId: client.conversationId,
    body: "Hi",
    mediaId: null,
  }),
  "message:delivered": ({ message }) => ({ ids: [message.id] }),
  "room:presence": ({ admission }) => ({
    token: admission.token,
    roomName: admission.roomName,
    audioEnabled: true,
    videoEnabled: true,
  }),
  "room:signal": ({ admission }) => ({
    connectionId: admission.connectionId,
    signal: { type: "offer", offerNumber: 1, sdp: "v=0" },
  }),
  "room:leave": ({ session, admission }) => ({
    sessionId: session.id,
    connectionId: admission.connectionId,
  }),
};

export interface Sender extends Partial<Credentials> {
  signingKey?: string;
}

export async function sendSample(
  serverUrl: string,
  route: string,
  { id = "", query, body }: SampleRequest,
  sender: Sender,
) {
  const [method, path] = route.split(" ") as [string, string];
  const url = new URL(
    `${serverUrl}/api${path.replace(":id", encodeURIComponent(Buffer.from(id).toString()))}`,
  );
  url.search = new URLSearchParams(query).toString();
  const headers = new Headers({
    Authorization: `Bearer ${sender.token}`,
    "X-Practice-Id": sender.practiceId ?? "",
  });

  let payload = body;
  if (path.startsWith("/telephony/")) {
    payload = new URLSearchParams(
      Object.entries(body ?? {}).map(([name, value]) => [
        name,
        typeof value === "string" ? value : JSON.stringify(value),
      ]),
    );
    headers.set(
      "X-Twilio-Signature",
      signWebhook(sender.signingKey ?? "wrong", {
        url: url.href,
        fields: Object.fromEntries(payload),
      }),
    );
  } else if (body !== undefined && !(body instanceof Uint8Array)) {
    payload = JSON.stringify(body);
    headers.set("Content-Type", "application/json");
  }
  const response = await fetch(url, { method, headers, body: payload, redirect: "manual" });
  return { status: response.status, text: await response.text() };
}
