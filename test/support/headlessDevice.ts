import { randomUUID } from "node:crypto";

import type { Credentials } from "@longlead/shared/api/client";
import { createOutbox } from "@longlead/shared/outbox/outbox";
import { createConnection } from "@longlead/shared/realtime/connection";
import type { StaffProtocol } from "@longlead/shared/realtime/events";
import type { MessageRoute } from "@longlead/shared/rules/identity";

import { createMemoryStorage } from "./memoryStorage";

function rejectUnexpectedCall(): never {
  throw new Error("The headless device sends only text messages");
}

/** The apps' own connection and outbox engines, without a screen. */
export function openHeadlessDevice(url: string, credentials: Credentials) {
  const connection = createConnection<StaffProtocol>({
    url,
    credentials,
    onHeartbeat: () => undefined,
    onAccessLost: rejectUnexpectedCall,
  });
  const outbox = createOutbox({
    storage: createMemoryStorage(),
    attachments: { readFile: rejectUnexpectedCall, removeFile: rejectUnexpectedCall },
    getTime: () => Date.now(),
    transport: {
      uploadMedia: rejectUnexpectedCall,
      fetchMessage: rejectUnexpectedCall,
      sendMessage: async (input) => void (await connection.sendRequest("message:send", input)),
    },
  });
  connection.store.subscribe(({ status }) => outbox.setOnline(status === "online"));
  connection.open();

  return {
    close: connection.close,
    probeServer: connection.probeServer,
    countUnsent: () => outbox.store.getState().entries.length,
    writeMessage: (conversationId: string, body: string, route: MessageRoute) =>
      outbox.enqueueMessage({ id: randomUUID(), conversationId, body, attachment: null, route }),
  };
}
