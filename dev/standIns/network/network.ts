import { generateKeyPairSync, randomUUID } from "node:crypto";

import type { Mailer } from "@longlead/server/providers/mail";
import express from "express";
import Provider from "oidc-provider";

import { startHttpServer } from "../../support/httpServer";
import type { NetworkAccount } from "./accounts";
import { renderErrorPage } from "./pages";
import { createSignInRoutes } from "./signInRoutes";

const HOUR_SECONDS = 3600;
const MONTH_SECONDS = 30 * 24 * HOUR_SECONDS;

const SIGNING_KEY = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({
  format: "jwk",
});

export interface NetworkStandIn {
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** Mutable, so that a membership can be added or made to lapse. */
  accounts: NetworkAccount[];
  /** Requests whose path starts with `unavailablePath` answer 503. */
  faults: { unavailablePath?: string };
  close: () => Promise<void>;
}

/** A real OpenID Connect provider with in-memory accounts. */
export async function startNetwork({
  host,
  publicUrl,
  mailer,
}: {
  host: string;
  publicUrl: string;
  mailer: Mailer;
}): Promise<NetworkStandIn> {
  const app = express();
  const { url: issuer, close } = await startHttpServer(app, host);
  const network: NetworkStandIn = {
    issuer,
    clientId: "longlead",
    clientSecret: randomUUID(),
    accounts: [],
    faults: {},
    close,
  };

  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: network.clientId,
        client_secret: network.clientSecret,
        redirect_uris: [`${publicUrl}/api/auth/return`],
        grant_types: ["authorization_code", "refresh_token"],
      },
    ],
    claims: {
      openid: ["sub"],
      profile: ["name"],
      email: ["email", "email_verified"],
      phone: ["phone_number", "phone_number_verified"],
      membership: ["membership_status", "membership_tier"],
    },
    cookies: { keys: [randomUUID()] },
    jwks: {
      keys: [SIGNING_KEY],
    },
    features: { devInteractions: { enabled: false } },
    rotateRefreshToken: true,
    ttl: {
      AccessToken: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
      Grant: MONTH_SECONDS,
      RefreshToken: MONTH_SECONDS,
    },
    findAccount(_context, accountId) {
      const account = network.accounts.find(({ sub }) => sub === accountId);
      return account && { accountId, claims: () => ({ ...account }) };
    },
    renderError(context) {
      context.type = "html";
      context.body = renderErrorPage();
    },
  });

  app.use((request, response, next) => {
    const { unavailablePath } = network.faults;
    if (unavailablePath && request.path.startsWith(unavailablePath)) response.sendStatus(503);
    else next();
  });
  app.use(createSignInRoutes(provider, network.accounts, mailer), provider.callback());
  return network;
}
