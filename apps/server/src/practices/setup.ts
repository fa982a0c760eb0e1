import type { Practice } from "@longlead/shared/schemas/practices";

import { lockRevision } from "../changes/queries";
import type { Context, QueryScope, WriteScope } from "../context";
import { enqueueJob } from "../jobs/queue";
import type { ProviderAccount } from "../providers/telephony/types";
import {
  bindInvitations,
  deactivateMembers,
  deleteInvitation,
  insertInvitation,
  listMemberIdsByKey,
  type MemberKey,
} from "./memberQueries";
import { saveProviderAccount } from "./providerAccounts";
import { getPractice, getPracticePolicy, type PracticePolicy, updatePractice } from "./queries";

export type OperatorScope = QueryScope & Pick<Context, "clock">;

export type PracticeChanges = Partial<
  Omit<Practice, "id" | "version" | "country" | "hasProvider" | "supportsMms"> & PracticePolicy
>;

/** The operator's counterpart of `writePractice`: it takes the same lock but has no sockets. */
export function writeAsOperator<Result>(
  scope: OperatorScope,
  work: (transaction: WriteScope) => Promise<Result>,
): Promise<Result> {
  return scope.db.runTransaction(async (db) => {
    await lockRevision({ ...scope, db });
    return work({ ...scope, db, now: scope.clock.getDate() });
  });
}

/** Every set-up change bumps the practice's version, which makes the apps reload it. */
async function saveSetup(transaction: WriteScope, changes: PracticeChanges): Promise<void> {
  const practice = {
    ...(await getPractice(transaction)),
    ...(await getPracticePolicy(transaction)),
    ...changes,
  };
  if (
    !practice.hasProvider &&
    (practice.callerValidated || practice.textingNumberE164 || practice.landlineTexting)
  ) {
    throw new Error(
      "Caller validation and texting require a provider account; run `practice provider` first",
    );
  }
  if (practice.landlineTexting && !practice.textingNumberE164 && !practice.practiceNumberE164) {
    throw new Error("--landline-texting requires --number or --texting-number");
  }
  await updatePractice(transaction, practice);
  await enqueueJob(transaction, "announcePractice", {});
}

export function changePracticeSetup(scope: OperatorScope, changes: PracticeChanges): Promise<void> {
  return writeAsOperator(scope, (transaction) => saveSetup(transaction, changes));
}

export function setProviderAccount(
  scope: OperatorScope & Pick<Context, "secrets">,
  account: ProviderAccount,
): Promise<void> {
  return writeAsOperator(scope, async (transaction) => {
    await saveProviderAccount({ ...transaction, secrets: scope.secrets }, account);
    await saveSetup(transaction, {});
  });
}

export function addMember(
  scope: OperatorScope,
  key: MemberKey,
  mobileE164: string | null = null,
): Promise<void> {
  return writeAsOperator(scope, async (transaction) => {
    const [member, ...otherMembers] = await listMemberIdsByKey(transaction.db, key);
    if (otherMembers.length > 0)
      throw new Error(`Several members have --email ${key.email}; use --network-id`);
    await deleteInvitation(transaction, key);
    await insertInvitation(transaction, key, mobileE164);
    if (member) await bindInvitations(transaction.db, member.id);
    await saveSetup(transaction, {});
  });
}

export function removeMember(scope: OperatorScope, key: MemberKey): Promise<void> {
  return writeAsOperator(scope, async (transaction) => {
    const members = await listMemberIdsByKey(transaction.db, key);
    const memberCount = await deactivateMembers(
      transaction,
      members.map(({ id }) => id),
    );
    const invitationCount = await deleteInvitation(transaction, key);
    if (memberCount + invitationCount === 0) {
      throw new Error(
        `Practice ${scope.practiceId} has no member ${key.networkMemberId ?? key.email}`,
      );
    }
    await saveSetup(transaction, {});
  });
}
