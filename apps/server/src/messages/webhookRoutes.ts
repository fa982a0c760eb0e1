import { idSchema } from "@longlead/shared/schemas/common";
import * as z from "zod";

import { defineRoute } from "../http/route";
import { renderResponse } from "../providers/telephony/voiceXml";
import { incomingTextFormSchema, textReceiptFormSchema } from "../providers/telephony/wireSchemas";
import { receiveText } from "./incoming/receive";
import { applyReceipt } from "./outgoing/receipts";

const WEBHOOK = { method: "POST", access: "provider", response: "xml" } as const;

export const messageWebhookRoutes = [
  defineRoute(
    {
      ...WEBHOOK,
      path: "/telephony/:id/message",
      summary: "Receive a text",
      body: incomingTextFormSchema,
    },
    async ({ scope, body }) => {
      await receiveText(scope, body);
      return renderResponse();
    },
  ),
  defineRoute(
    {
      ...WEBHOOK,
      path: "/telephony/:id/message-status",
      summary: "Receive a delivery receipt",
      query: z.object({ attempt: idSchema }),
      body: textReceiptFormSchema,
    },
    async ({ scope, query, body }) => {
      await applyReceipt(scope, query.attempt, body);
      return renderResponse();
    },
  ),
];
