import { randomInt } from "node:crypto";

import type { Mailer } from "@longlead/server/providers/mail";
import { MINUTE_MS } from "@longlead/shared/durations";
import express, { type Router } from "express";
import type Provider from "oidc-provider";

import type { NetworkAccount } from "./accounts";
import { renderCodePage, renderEmailPage } from "./pages";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

interface Challenge {
  accountId: string;
  code: string;
  expiresAt: number;
  attemptCount: number;
}

/** Signs people in by a random, single-use, expiring code that is sent by mail. */
export function createSignInRoutes(
  provider: Provider,
  accounts: NetworkAccount[],
  mailer: Mailer,
): Router {
  const challenges = new Map<string, Challenge>();

  async function mailCode(interactionId: string, email: string): Promise<string> {
    const account = accounts.find((candidate) => candidate.email === email.trim().toLowerCase());
    if (!account) return renderEmailPage("No account has this address.");
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    challenges.set(interactionId, {
      accountId: account.sub,
      code,
      expiresAt: Date.now() + CODE_LIFETIME_MS,
      attemptCount: 0,
    });
    await mailer.sendMail({
      to: account.email,
      subject: `Your sign-in code is ${code}`,
      text: "It expires in 10 minutes.",
    });
    return renderCodePage();
  }

  return express
    .Router()
    .get("/interaction/:uid", (_request, response) => void response.send(renderEmailPage()))
    .post("/interaction/:uid", express.urlencoded(), async (request, response) => {
      const { uid, params } = await provider.interactionDetails(request, response);
      const { email, code = "" } = request.body as { email?: string; code?: string };
      if (email) return void response.send(await mailCode(uid, email));

      const challenge = challenges.get(uid);
      if (
        !challenge ||
        challenge.expiresAt < Date.now() ||
        challenge.attemptCount >= MAX_CODE_ATTEMPTS
      ) {
        return void response.send(renderEmailPage("That code has expired. Ask for a new one."));
      }
      challenge.attemptCount += 1;
      if (challenge.code !== code.trim())
        return void response.send(renderCodePage("That code is not right."));

      challenges.delete(uid);
      const grant = new provider.Grant({
        accountId: challenge.accountId,
        clientId: params.client_id as string,
      });
      grant.addOIDCScope(params.scope as string);
      await provider.interactionFinished(request, response, {
        login: { accountId: challenge.accountId },
        consent: { grantId: await grant.save() },
      });
    });
}
