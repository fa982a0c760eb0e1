import { messagesApi } from "@longlead/shared/api/messages";

import { defineRoute } from "../http/route";
import { claimDeviceText, reportDeviceText } from "./deviceTexts";
import { getMessage, listDeviceTexts } from "./queries";
import { retryMessage, sendMessage } from "./service";

export const messageRoutes = [
  defineRoute(messagesApi.sendMessage, ({ scope, caller, body }) =>
    sendMessage(scope, caller, body),
  ),
  defineRoute(messagesApi.getMessage, ({ scope, id }) => getMessage(scope, id)),
  defineRoute(messagesApi.retryMessage, ({ scope, id }) => retryMessage(scope, id)),
  defineRoute(messagesApi.listDeviceTexts, async ({ scope, caller }) => ({
    items: await listDeviceTexts(scope, caller.id),
    nextCursor: null,
  })),
  defineRoute(messagesApi.claimDeviceText, ({ scope, caller, id, body }) =>
    claimDeviceText(scope, caller.id, id, body.deviceId),
  ),
  defineRoute(messagesApi.reportDeviceText, ({ scope, caller, id, body }) =>
    reportDeviceText(scope, caller.id, id, body.result),
  ),
];
