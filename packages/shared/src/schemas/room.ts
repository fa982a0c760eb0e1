import * as z from "zod";

import { createTextSchema, idSchema } from "./common";
import type { Participant, SessionStatus } from "./sessions";

export const admissionSchema = z.object({
  token: z.string(),
  roomName: z.string(),
  connectionId: idSchema,
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
});
export type Admission = z.infer<typeof admissionSchema>;

/** Sent to enter the room, then repeated as a heartbeat and whenever a track is toggled. */
export const presenceSchema = z.object({
  token: createTextSchema(1000),
  roomName: createTextSchema(100),
  audioEnabled: z.boolean(),
  videoEnabled: z.boolean(),
});
export type Presence = z.infer<typeof presenceSchema>;

/** `connectionId` is null for a client who was waiting outside the room. */
export const departureSchema = z.object({ sessionId: idSchema, connectionId: idSchema.nullable() });
export type Departure = z.infer<typeof departureSchema>;

const offerNumberSchema = z.int32().min(0);

const signalSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("offer"),
    offerNumber: offerNumberSchema,
    sdp: createTextSchema(60_000),
  }),
  z.object({
    type: z.literal("answer"),
    offerNumber: offerNumberSchema,
    sdp: createTextSchema(60_000),
  }),
  z.object({
    type: z.literal("candidate"),
    offerNumber: offerNumberSchema,
    candidate: createTextSchema(1000),
    sdpMid: createTextSchema(100).nullable(),
    sdpMLineIndex: z.int32().nullable(),
  }),
  z.object({ type: z.literal("restart_request"), isAfterReconnect: z.boolean() }),
  z.object({ type: z.literal("key_frame_request") }),
]);
export type Signal = z.infer<typeof signalSchema>;

/** `connectionId` is the recipient when sent, and the sender when received. */
export const signalEnvelopeSchema = z.object({ connectionId: idSchema, signal: signalSchema });
export type SignalEnvelope = z.infer<typeof signalEnvelopeSchema>;

export interface RosterEntry extends Pick<
  Participant,
  "type" | "name" | "audioEnabled" | "videoEnabled"
> {
  connectionId: string;
}

export interface Roster {
  sessionId: string;
  version: number;
  status: SessionStatus;
  entries: RosterEntry[];
}
