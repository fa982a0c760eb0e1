import { createError } from "@longlead/shared/api/errors";

import type { ClientCaller, Context, PracticeScope, Transaction } from "../context";
import { hashToken } from "../security/secrets";
import { findClientByToken, setCompanionToken } from "./queries";

export async function authenticateClient(
  context: Context,
  token: string,
): Promise<{ scope: PracticeScope; caller: ClientCaller }> {
  const tokenHash = hashToken(token);
  const row = await findClientByToken(context.db, tokenHash);
  if (!row) throw createError("unauthenticated");
  const { practiceId, ...client } = row;
  return { scope: { ...context, practiceId }, caller: { ...client, type: "client", tokenHash } };
}

/** Ends the client's previous access and voids their unused link codes. A null token only revokes. */
export async function replaceCompanionAccess(
  transaction: Transaction,
  clientId: string,
  token: string | null,
): Promise<void> {
  await setCompanionToken(transaction, clientId, token && hashToken(token));
  transaction.bus.publishMessage({ type: "access_revoked" });
}
