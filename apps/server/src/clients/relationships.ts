import { createError } from "@longlead/shared/api/errors";
import type { Vcpr } from "@longlead/shared/schemas/clients";
import type { Page } from "@longlead/shared/schemas/common";

import { writePractice } from "../changes/service";
import type { PracticeScope } from "../context";
import { closeSessions } from "../sessions/lifecycle";
import { getPetOwner, touchClient } from "./queries";
import { insertVcpr, listVcprs, withdrawActiveVcprs } from "./vcprQueries";

export async function getVcprHistory(scope: PracticeScope, petId: string): Promise<Page<Vcpr>> {
  await getPetOwner(scope, petId);
  return { items: await listVcprs(scope, petId), nextCursor: null };
}

export function confirmVcpr(
  scope: PracticeScope,
  vetId: string,
  petId: string,
  note: string,
): Promise<Vcpr> {
  return writePractice(scope, async (transaction) => {
    await touchClient(transaction, (await getPetOwner(transaction, petId)).id);
    return insertVcpr(transaction, petId, vetId, note);
  });
}

export function withdrawVcpr(
  scope: PracticeScope,
  vetId: string,
  petId: string,
  reason: string,
): Promise<Vcpr> {
  return writePractice(scope, async (transaction) => {
    const client = await getPetOwner(transaction, petId);
    const vcpr = await withdrawActiveVcprs(transaction, petId, vetId, reason);
    if (!vcpr) throw createError("wrong_state", { message: "This relationship is not confirmed." });
    await touchClient(transaction, client.id);
    await closeSessions(
      transaction,
      client.id,
      (session) => session.petId === petId && session.status === "live",
    );
    return vcpr;
  });
}
