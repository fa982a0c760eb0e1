import * as z from "zod";

import {
  callInputSchema,
  callNoteSchema,
  callQuerySchema,
  callSchema,
  deviceCallResultSchema,
} from "../schemas/calls";
import { clientSchema } from "../schemas/clients";
import { createPageSchema } from "../schemas/common";
import { defineEndpoints } from "./endpoint";

export const callsApi = defineEndpoints({
  listCalls: {
    method: "GET",
    path: "/calls",
    access: "staff",
    summary: "List the call log, newest first",
    query: callQuerySchema,
    response: createPageSchema(callSchema).extend({ clients: z.array(clientSchema) }),
  },
  placeCall: {
    method: "POST",
    path: "/calls",
    access: "staff",
    summary: "Place a call; repeating an id returns the existing call",
    body: callInputSchema,
    response: callSchema,
    successStatus: 201,
  },
  getCall: {
    method: "GET",
    path: "/calls/:id",
    access: "staff",
    summary: "Read a call",
    response: callSchema,
  },
  saveCallNote: {
    method: "PATCH",
    path: "/calls/:id",
    access: "staff",
    summary: "Set the note on a call",
    body: callNoteSchema,
    response: callSchema,
  },
  hangUpCall: {
    method: "POST",
    path: "/calls/:id/hang-up",
    access: "staff",
    summary: "End the caller's own bridged call",
    response: callSchema,
  },
  reportDeviceCall: {
    method: "POST",
    path: "/calls/:id/device-result",
    access: "staff",
    summary: "Record how a call from the member's own phone went",
    body: deviceCallResultSchema,
    response: callSchema,
  },
});
