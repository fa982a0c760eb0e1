import { MAX_NAME_LENGTH } from "@longlead/shared/limits";
import { removeUnstorableCharacters } from "@longlead/shared/schemas/common";
import { type Member, memberSchema } from "@longlead/shared/schemas/practices";
import * as oidc from "openid-client";

import type { Settings } from "../settings";

const REQUEST_TIMEOUT_SECONDS = 10;

export interface NetworkProfile {
  networkMemberId: string;
  displayName: string;
  verifiedEmail: string | null;
  verifiedPhone: string | null;
  /** Null unless the membership is active and its tier is known. */
  activeTier: Member["membershipTier"] | null;
  refreshToken: string | null;
}

interface Authorization {
  state: string;
  codeVerifier: string;
}

/** The exchanges return null when the network rejects the grant, and throw when it is unavailable. */
export interface ProfessionalNetwork {
  buildAuthorizationUrl(authorization: Authorization): Promise<string>;
  exchangeCode(code: string, authorization: Authorization): Promise<NetworkProfile | null>;
  /** `saveRotatedToken` runs first, because the old token is spent even if a later step fails. */
  exchangeRefreshToken(
    refreshToken: string,
    networkMemberId: string,
    saveRotatedToken: (refreshToken: string) => Promise<void>,
  ): Promise<NetworkProfile | null>;
}

type Tokens = oidc.TokenEndpointResponse & oidc.TokenEndpointResponseHelpers;

export function createOidcNetwork(settings: Settings): ProfessionalNetwork {
  const redirectUri = `${settings.PUBLIC_URL}/api/auth/return`;
  let cachedConfiguration: oidc.Configuration | undefined;

  /** Discovery is lazy, so that the server starts while the network is down. */
  async function getConfiguration(): Promise<oidc.Configuration> {
    const issuer = new URL(settings.NETWORK_ISSUER);
    cachedConfiguration ??= await oidc.discovery(
      issuer,
      settings.NETWORK_CLIENT_ID,
      undefined,
      oidc.ClientSecretBasic(settings.NETWORK_CLIENT_SECRET),
      {
        timeout: REQUEST_TIMEOUT_SECONDS,
        // The settings accept http for loopback issuers only.
        execute: issuer.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
      },
    );
    return cachedConfiguration;
  }

  async function readProfile(tokens: Tokens, subject: string): Promise<NetworkProfile> {
    const configuration = await getConfiguration();
    const userInfo = configuration.serverMetadata().userinfo_endpoint
      ? await oidc.fetchUserInfo(configuration, tokens.access_token, subject)
      : {};
    const claims: Record<string, unknown> = { ...tokens.claims(), ...userInfo };
    // A refresh need not return an ID token, which may be the only place that has the claim.
    if (!tokens.id_token && !(settings.NETWORK_STATUS_CLAIM in claims))
      throw new Error(`The network returned no ${settings.NETWORK_STATUS_CLAIM} claim`);
    const readText = (name: string): string | null => {
      const value = claims[name];
      return typeof value === "string" ? removeUnstorableCharacters(value).trim() || null : null;
    };

    const tier = memberSchema.shape.membershipTier.safeParse(
      claims[settings.NETWORK_TIER_CLAIM],
    ).data;
    return {
      networkMemberId: subject,
      // Clients see this name, so it never falls back to an e-mail address.
      displayName: Array.from(readText("name") ?? "Team member")
        .slice(0, MAX_NAME_LENGTH)
        .join(""),
      verifiedEmail:
        claims.email_verified === true ? (readText("email")?.toLowerCase() ?? null) : null,
      verifiedPhone: claims.phone_number_verified === true ? readText("phone_number") : null,
      activeTier: claims[settings.NETWORK_STATUS_CLAIM] === "active" && tier ? tier : null,
      refreshToken: tokens.refresh_token ?? null,
    };
  }

  function ignoreRejectedGrant(error: unknown): null {
    if (error instanceof oidc.ResponseBodyError && error.error === "invalid_grant") return null;
    throw error;
  }

  return {
    async buildAuthorizationUrl({ state, codeVerifier }) {
      const configuration = await getConfiguration();
      const supportedScopes = configuration.serverMetadata().scopes_supported;
      const scopes = settings.NETWORK_SCOPES.split(" ").filter(
        (scope) => supportedScopes?.includes(scope) ?? true,
      );
      return oidc.buildAuthorizationUrl(configuration, {
        redirect_uri: redirectUri,
        scope: scopes.join(" "),
        state,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: "S256",
        // Tablets are shared, so a network session left by the previous member must not be reused.
        prompt: scopes.includes("offline_access") ? "login consent" : "login",
      }).href;
    },

    async exchangeCode(code, { state, codeVerifier }) {
      const configuration = await getConfiguration();
      const parameters = new URLSearchParams({
        code,
        state,
        iss: configuration.serverMetadata().issuer,
      });
      const tokens = await oidc
        .authorizationCodeGrant(configuration, new URL(`${redirectUri}?${parameters.toString()}`), {
          pkceCodeVerifier: codeVerifier,
          expectedState: state,
          idTokenExpected: true,
        })
        .catch(ignoreRejectedGrant);
      const subject = tokens?.claims()?.sub;
      return tokens && subject ? readProfile(tokens, subject) : null;
    },

    async exchangeRefreshToken(refreshToken, networkMemberId, saveRotatedToken) {
      const tokens = await oidc
        .refreshTokenGrant(await getConfiguration(), refreshToken)
        .catch(ignoreRejectedGrant);
      if (tokens?.refresh_token) await saveRotatedToken(tokens.refresh_token);
      return tokens && readProfile(tokens, networkMemberId);
    },
  };
}
