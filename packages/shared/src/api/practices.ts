import * as z from "zod";

import { changesPageSchema, changesQuerySchema } from "../schemas/changes";
import {
  membershipSchema,
  membershipUpdateSchema,
  mobileChangeSchema,
  mobileConfirmationSchema,
} from "../schemas/practices";
import { defineEndpoints } from "./endpoint";

export const practicesApi = defineEndpoints({
  getMembership: {
    method: "GET",
    path: "/membership",
    access: "staff",
    summary: "Read the practice's set-up, its members and the caller's preferences",
    response: membershipSchema,
  },
  updateMembership: {
    method: "PATCH",
    path: "/membership",
    access: "staff",
    summary: "Choose whether incoming calls ring the caller's mobile",
    body: membershipUpdateSchema,
    response: membershipSchema,
  },
  changeMobile: {
    method: "POST",
    path: "/membership/mobile",
    access: "staff",
    summary: "Text a confirmation code to a new mobile, or store it if there is no provider",
    body: mobileChangeSchema,
    response: z.object({ codeSent: z.boolean() }),
  },
  confirmMobile: {
    method: "POST",
    path: "/membership/mobile/confirm",
    access: "staff",
    summary: "Confirm the new mobile with the texted code",
    body: mobileConfirmationSchema,
    response: membershipSchema,
  },
  listChanges: {
    method: "GET",
    path: "/changes",
    access: "staff",
    summary: "Read the records changed after a revision",
    query: changesQuerySchema,
    response: changesPageSchema,
  },
});
