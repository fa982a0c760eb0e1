import { createError, createFieldError } from "@longlead/shared/api/errors";
import type { Account, SignInFinish, SignInResult } from "@longlead/shared/schemas/auth";
import { addMinutes } from "date-fns/addMinutes";

import type { Context, MemberCaller } from "../context";
import { getMember } from "../practices/memberQueries";
import { listMemberPractices } from "../practices/queries";
import type { NetworkProfile } from "../providers/network";
import { createToken, hashToken } from "../security/secrets";
import {
  consumeSignInAttempt,
  deleteToken,
  findReturnTo,
  insertSignInAttempt,
  insertToken,
} from "./queries";
import { applyNetworkProfile, getTokenExpiry } from "./verification";

const ATTEMPT_LIFETIME_MINUTES = 15;
const DEVICE_RETURN_URL = "longlead://callback";

async function callNetwork<Result>({ logger }: Context, request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    logger.warn({ error }, "network request failed");
    throw createError("network_unavailable");
  }
}

export async function startSignIn(
  context: Context,
  returnTo: string,
  remoteAddress: string,
): Promise<{ url: string; attempt: string }> {
  if (returnTo !== DEVICE_RETURN_URL && returnTo !== `${context.settings.PUBLIC_URL}/callback`) {
    throw createFieldError(
      "returnTo",
      `Open Longlead at ${context.settings.PUBLIC_URL} to sign in.`,
    );
  }
  await context.rateLimiter.consumePoint("signInsPerAddress", remoteAddress);

  const attempt = createToken();
  const authorization = { state: createToken(), codeVerifier: createToken() };
  const url = await callNetwork(context, context.network.buildAuthorizationUrl(authorization));
  await insertSignInAttempt(context.db, {
    ...authorization,
    attemptHash: hashToken(attempt),
    returnTo,
    expiresAt: addMinutes(context.clock.getDate(), ATTEMPT_LIFETIME_MINUTES),
  });
  return { url, attempt };
}

export async function buildReturnUrl(
  { db }: Context,
  { state, code, error }: { state: string; code?: string; error?: string },
): Promise<string> {
  const attempt = await findReturnTo(db, state);
  if (!attempt) throw createError("sign_in_expired");
  const parameters = new URLSearchParams(
    code ? { code, state } : { error: error ?? "access_denied", state },
  );
  return `${attempt.returnTo}?${parameters.toString()}`;
}

export async function getAccount({ db, settings }: Context, memberId: string): Promise<Account> {
  return {
    member: await getMember(db, memberId),
    practices: await listMemberPractices(db, memberId),
    crashReportDsn: settings.SENTRY_DSN ?? null,
  };
}

export async function issueToken(context: Context, profile: NetworkProfile): Promise<SignInResult> {
  const memberId = await applyNetworkProfile(context, profile);
  if (!memberId) throw createError("membership_required");
  const token = createToken();
  await insertToken(
    context.db,
    hashToken(token),
    memberId,
    getTokenExpiry(context.clock.getDate()),
  );
  return { token, ...(await getAccount(context, memberId)) };
}

export async function finishSignIn(
  context: Context,
  { attempt, code, state }: SignInFinish,
): Promise<SignInResult> {
  const stored = await consumeSignInAttempt(
    context.db,
    state,
    hashToken(attempt),
    context.clock.getDate(),
  );
  const profile =
    stored &&
    (await callNetwork(context, context.network.exchangeCode(code, { state, ...stored })));
  if (!profile) throw createError("sign_in_expired");
  return issueToken(context, profile);
}

export async function revokeToken({ db, bus }: Context, caller: MemberCaller): Promise<void> {
  await deleteToken(db, caller.tokenHash);
  bus.publishMessage({ type: "access_revoked" });
}
