import { createPageSchema } from "../schemas/common";
import {
  companionHomeSchema,
  companionLinkSchema,
  companionMessageQuerySchema,
  companionMessageSchema,
  linkInputSchema,
} from "../schemas/companion";
import { uploadResultSchema } from "../schemas/media";
import { admissionSchema } from "../schemas/room";
import { defineEndpoints } from "./endpoint";

export const companionApi = defineEndpoints({
  redeemLinkCode: {
    method: "POST",
    path: "/companion/link",
    access: "public",
    summary: "Exchange a link code for a companion token",
    body: linkInputSchema,
    response: companionLinkSchema,
  },
  getHome: {
    method: "GET",
    path: "/companion/home",
    access: "companion",
    summary: "Read the practice's name and the client's open sessions",
    response: companionHomeSchema,
  },
  listMessages: {
    method: "GET",
    path: "/companion/messages",
    access: "companion",
    summary: "List the client's app messages, newest first",
    query: companionMessageQuerySchema,
    response: createPageSchema(companionMessageSchema),
  },
  getMessage: {
    method: "GET",
    path: "/companion/messages/:id",
    access: "companion",
    summary: "Read one of the client's app messages",
    response: companionMessageSchema,
  },
  uploadMedia: {
    method: "POST",
    path: "/companion/media",
    access: "companion",
    summary: "Upload a photo",
    body: "bytes",
    response: uploadResultSchema,
    successStatus: 201,
  },
  downloadMedia: {
    method: "GET",
    path: "/companion/media/:id",
    access: "companion",
    summary: "Download the attachment of one of the client's app messages",
    response: "bytes",
  },
  joinSession: {
    method: "POST",
    path: "/companion/sessions/:id/join",
    access: "companion",
    summary: "Get a room token, or wait outside until a vet confirms the relationship",
    response: admissionSchema,
  },
});
