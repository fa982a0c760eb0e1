import * as z from "zod";

import { createPageSchema } from "../schemas/common";
import { uploadResultSchema } from "../schemas/media";
import {
  deviceClaimSchema,
  deviceTextResultSchema,
  deviceTextSchema,
  messageInputSchema,
  messageSchema,
} from "../schemas/messages";
import { defineEndpoints } from "./endpoint";

export const messagesApi = defineEndpoints({
  sendMessage: {
    method: "POST",
    path: "/messages",
    access: "staff",
    summary: "Send a message; repeating an id returns the stored message",
    body: messageInputSchema,
    response: messageSchema,
    successStatus: 201,
  },
  getMessage: {
    method: "GET",
    path: "/messages/:id",
    access: "staff",
    summary: "Read a message",
    response: messageSchema,
  },
  retryMessage: {
    method: "POST",
    path: "/messages/:id/retry",
    access: "staff",
    summary: "Make a new provider attempt for a failed text",
    response: messageSchema,
  },
  listDeviceTexts: {
    method: "GET",
    path: "/device-texts",
    access: "staff",
    summary: "List the caller's texts that wait to be sent from their own phone",
    response: createPageSchema(messageSchema),
  },
  claimDeviceText: {
    method: "POST",
    path: "/messages/:id/claim",
    access: "staff",
    summary: "Reserve a text for one device's own SMS composer",
    body: deviceClaimSchema,
    response: deviceTextSchema,
  },
  reportDeviceText: {
    method: "POST",
    path: "/messages/:id/device-result",
    access: "staff",
    summary: "Record whether the member's own phone sent a text",
    body: deviceTextResultSchema,
    response: messageSchema,
  },
  uploadMedia: {
    method: "POST",
    path: "/media",
    access: "staff",
    summary: "Upload a photo or voice recording",
    body: "bytes",
    response: uploadResultSchema,
    successStatus: 201,
  },
  downloadMedia: {
    method: "GET",
    path: "/media/:id",
    access: "staff",
    summary: "Download an attachment or voicemail",
    query: z.object({ variant: z.enum(["full", "mms"]).default("full") }),
    response: "bytes",
  },
});
