import { createError } from "@longlead/shared/api/errors";

import type { Context, MemberCaller, PracticeScope } from "../context";
import { hashToken } from "../security/secrets";
import { findMemberByToken } from "./queries";

export async function authenticateMember(
  { db, clock }: Context,
  token: string,
): Promise<MemberCaller & { practiceIds: string[] }> {
  const tokenHash = hashToken(token);
  const row = await findMemberByToken(db, tokenHash, clock.getDate());
  if (!row) throw createError("unauthenticated");
  const { practiceIds, ...member } = row;
  return {
    type: "member",
    id: member.id,
    name: member.displayName,
    tokenHash,
    member,
    practiceIds,
  };
}

export async function authenticateStaff(
  context: Context,
  token: string,
  practiceId: string | undefined,
): Promise<{ scope: PracticeScope; caller: MemberCaller }> {
  const caller = await authenticateMember(context, token);
  if (!practiceId || !caller.practiceIds.includes(practiceId))
    throw createError("practice_access_denied");
  return { scope: { ...context, practiceId }, caller };
}
