import * as z from "zod";

import type { Call } from "../schemas/calls";
import type { Client } from "../schemas/clients";
import { emptySchema, idSchema } from "../schemas/common";
import {
  type CompanionMessage,
  type CompanionSession,
  deliveryReceiptSchema,
} from "../schemas/companion";
import type { Conversation } from "../schemas/conversations";
import { type Message, messageContentSchema, messageInputSchema } from "../schemas/messages";
import type { Practice } from "../schemas/practices";
import {
  type Admission,
  departureSchema,
  presenceSchema,
  type Roster,
  type SignalEnvelope,
  signalEnvelopeSchema,
} from "../schemas/room";
import type { Session } from "../schemas/sessions";

export const COMPANION_NAMESPACE = "/companion";

export interface TypingEvent {
  conversationId: string;
  typistId: string;
  typistName: string;
}

const commonRequestSchemas = {
  heartbeat: emptySchema,
  "room:presence": presenceSchema,
  "room:signal": signalEnvelopeSchema,
  "room:leave": departureSchema,
};

export const staffRequestSchemas = {
  ...commonRequestSchemas,
  "message:send": messageInputSchema,
  typing: z.object({ conversationId: idSchema, isAppChat: z.boolean() }),
};

export const companionRequestSchemas = {
  ...commonRequestSchemas,
  "message:send": messageContentSchema,
  "message:delivered": deliveryReceiptSchema,
  typing: emptySchema,
};

type PayloadsOf<Schemas> = { [Name in keyof Schemas]: z.output<Schemas[Name]> };

/** `requests` go to the server and are acknowledged with `results`; `events` come from it. */
export interface CommonProtocol {
  requests: PayloadsOf<typeof commonRequestSchemas>;
  results: {
    heartbeat: { revision: number };
    "room:presence": { roster: Roster; admission: Admission };
  };
  events: { typing: TypingEvent; "room:roster": Roster; "room:signal": SignalEnvelope };
}

export interface StaffProtocol {
  requests: PayloadsOf<typeof staffRequestSchemas>;
  results: CommonProtocol["results"] & { "message:send": Message };
  events: CommonProtocol["events"] & {
    "message:new": Message;
    "message:status": Message;
    "session:update": Session;
    "call:update": Call;
    "conversation:update": Conversation;
    "client:update": Client;
    "practice:update": Practice;
  };
}

export interface CompanionProtocol {
  requests: PayloadsOf<typeof companionRequestSchemas>;
  results: CommonProtocol["results"] & { "message:send": CompanionMessage };
  events: CommonProtocol["events"] & {
    "message:new": CompanionMessage;
    "session:update": CompanionSession;
  };
}

/** A request without an entry in `results` is acknowledged with an empty object. */
export type ResultOf<Protocol extends CommonProtocol, Name> = Name extends keyof Protocol["results"]
  ? Protocol["results"][Name]
  : unknown;
