import * as z from "zod";

import { clientSchema } from "../schemas/clients";
import { createPageSchema } from "../schemas/common";
import { admissionSchema } from "../schemas/room";
import {
  notesUpdateSchema,
  sessionInputSchema,
  sessionQuerySchema,
  sessionSchema,
  sessionUpdateSchema,
} from "../schemas/sessions";
import { defineEndpoints } from "./endpoint";

export const sessionsApi = defineEndpoints({
  listSessions: {
    method: "GET",
    path: "/sessions",
    access: "staff",
    summary: "List video sessions",
    query: sessionQuerySchema,
    response: createPageSchema(sessionSchema).extend({ clients: z.array(clientSchema) }),
  },
  createSession: {
    method: "POST",
    path: "/sessions",
    access: "staff",
    summary: "Book a video session; without a time it starts now",
    body: sessionInputSchema,
    response: sessionSchema,
    successStatus: 201,
  },
  getSession: {
    method: "GET",
    path: "/sessions/:id",
    access: "staff",
    summary: "Read a video session",
    response: sessionSchema,
  },
  updateSession: {
    method: "PATCH",
    path: "/sessions/:id",
    access: "staff",
    summary: "Reschedule a session or change its host",
    body: sessionUpdateSchema,
    response: sessionSchema,
  },
  joinSession: {
    method: "POST",
    path: "/sessions/:id/join",
    access: "staff",
    summary: "Get a room token and relay credentials",
    response: admissionSchema,
  },
  endSession: {
    method: "POST",
    path: "/sessions/:id/end",
    access: "staff",
    summary: "End a live session for everyone",
    response: sessionSchema,
  },
  cancelSession: {
    method: "POST",
    path: "/sessions/:id/cancel",
    access: "staff",
    summary: "Cancel a scheduled session",
    response: sessionSchema,
  },
  saveNotes: {
    method: "PUT",
    path: "/sessions/:id/notes",
    access: "staff",
    summary: "Merge an edit into the clinical notes",
    body: notesUpdateSchema,
    response: sessionSchema,
  },
});
