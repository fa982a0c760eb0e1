import { idSchema } from "@longlead/shared/schemas/common";
import * as z from "zod";

import { writePractice } from "../changes/service";
import { defineRoute, type Route } from "../http/route";
import { callFormSchema } from "../providers/telephony/wireSchemas";
import {
  dialClient,
  promptMember,
  recordClientStatus,
  recordDialResult,
  recordMemberStatus,
} from "./bridge";
import type { CallStepHandler } from "./callStep";
import { acceptCall, playWhisper, receiveCall, recordRingResult } from "./incoming";
import { getCall } from "./queries";
import { receiveRecording } from "./voicemail";

const CALL_WEBHOOK = {
  method: "POST",
  access: "provider",
  body: callFormSchema,
  response: "xml",
} as const;

const stepQuerySchema = z.object({
  call: idSchema,
  member: idSchema.optional(),
  round: z.coerce.number().int().min(1).max(1000).default(1),
});

function defineStepRoute(path: string, summary: string, handleStep: CallStepHandler): Route {
  return defineRoute(
    { ...CALL_WEBHOOK, path: `/telephony/:id/${path}`, summary, query: stepQuerySchema },
    ({ scope, account, query, body }) =>
      writePractice(scope, async (transaction) =>
        handleStep({
          transaction,
          account,
          call: await getCall(transaction, query.call),
          event: body,
          memberId: query.member,
          dialRound: query.round,
        }),
      ),
  );
}

export const callWebhookRoutes = [
  defineRoute(
    { ...CALL_WEBHOOK, path: "/telephony/:id/voice", summary: "Receive a call" },
    ({ scope, account, body }) => receiveCall(scope, account, body),
  ),
  defineStepRoute("incoming/whisper", "Ask the member who picked up to press 1", playWhisper),
  defineStepRoute("incoming/accept", "Connect the member who pressed 1", acceptCall),
  defineStepRoute("incoming/result", "Finish a round of ringing", recordRingResult),
  defineStepRoute("incoming/recording", "Receive a voicemail", receiveRecording),
  defineStepRoute("bridge/answer", "Ask the calling member to press 1", promptMember),
  defineStepRoute("bridge/connect", "Dial the client", dialClient),
  defineStepRoute("bridge/member-status", "Receive the member leg's status", recordMemberStatus),
  defineStepRoute("bridge/client-status", "Receive the client leg's status", recordClientStatus),
  defineStepRoute("bridge/result", "Receive the result of dialling the client", recordDialResult),
];
