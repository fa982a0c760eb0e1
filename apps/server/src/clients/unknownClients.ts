import { randomUUID } from "node:crypto";

import type { Client } from "@longlead/shared/schemas/clients";

import type { WriteScope } from "../context";
import { getClient, listClientsByMobile, saveClients } from "./queries";

/** A deleted client's number counts as unknown, because numbers change hands. */
export async function findOrCreateSender(transaction: WriteScope, sender: string): Promise<Client> {
  const [client] = await listClientsByMobile(transaction, [sender]);
  if (client) return client;
  const id = randomUUID();
  await saveClients(transaction, [
    {
      id,
      firstName: "Unknown",
      lastName: "",
      mobileE164: sender,
      email: null,
      isUnknown: true,
      pets: [],
    },
  ]);
  return getClient(transaction, id);
}
