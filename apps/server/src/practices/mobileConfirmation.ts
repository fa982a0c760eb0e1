import { createError, createFieldError } from "@longlead/shared/api/errors";
import type { Member } from "@longlead/shared/schemas/practices";
import { addMinutes } from "date-fns/addMinutes";

import { parseDialableNumber } from "../calls/guards";
import type { PracticeScope } from "../context";
import { TelephonyError } from "../providers/telephony/types";
import { createCode } from "../security/secrets";
import { setMemberMobile } from "./memberQueries";
import {
  consumeConfirmationAttempt,
  deleteMobileConfirmation,
  saveMobileConfirmation,
} from "./mobileQueries";
import { findProviderAccount } from "./providerAccounts";

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

export async function changeMobile(
  scope: PracticeScope,
  member: Member,
  typedNumber: string,
): Promise<{ codeSent: boolean }> {
  const account = await findProviderAccount(scope);
  const mobileE164 = await parseDialableNumber(scope, typedNumber, {
    field: "mobileE164",
    usesProvider: account !== undefined,
  });
  if (member.mobileConfirmed && mobileE164 === member.mobileE164) return { codeSent: false };
  if (!account) {
    // Without a provider the number is never rung, so it needs no code.
    await setMemberMobile(scope.db, member.id, mobileE164, false);
    return { codeSent: false };
  }

  await scope.rateLimiter.consumePoint("mobileCodesPerMember", member.id);
  const code = createCode("0123456789", 6);
  const expiresAt = addMinutes(scope.clock.getDate(), CODE_LIFETIME_MINUTES);
  await saveMobileConfirmation(
    scope.db,
    member.id,
    { mobileE164, codeHash: scope.secrets.hashCode(code) },
    expiresAt,
  );
  try {
    await scope.createTelephony(account).sendText({
      from: account.lineE164,
      to: mobileE164,
      body: `Your Longlead code is ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    });
  } catch (error) {
    const isRejected = error instanceof TelephonyError && error.kind === "rejected";
    throw isRejected
      ? createFieldError("mobileE164", "The provider could not text this number.")
      : createError("provider_unavailable");
  }
  return { codeSent: true };
}

export async function confirmMobile(
  { db, clock, secrets }: PracticeScope,
  memberId: string,
  code: string,
): Promise<void> {
  const confirmation = await consumeConfirmationAttempt(
    db,
    memberId,
    MAX_CODE_ATTEMPTS,
    clock.getDate(),
  );
  if (!confirmation) throw createFieldError("code", "This code has expired. Ask for a new one.");
  if (confirmation.codeHash !== secrets.hashCode(code))
    throw createFieldError("code", "That code is not right.");
  await setMemberMobile(db, memberId, confirmation.mobileE164, true);
  await deleteMobileConfirmation(db, memberId);
}
