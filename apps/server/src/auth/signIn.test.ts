import { authApi } from "@longlead/shared/api/auth";
import { createApiClient } from "@longlead/shared/api/client";
import { DAY_MS, MINUTE_MS } from "@longlead/shared/durations";
import {
  createNetworkAccount,
  createPractice,
  createScenario,
} from "@longlead/test/support/actors";
import { authorizeWithNetwork } from "@longlead/test/support/networkSignIn";
import { connectSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import { addMember, removeMember } from "../practices/setup";

const stack = await startSuiteStack();
const anonymousApi = createApiClient({ serverUrl: stack.url });

async function signIn({ email }: { email: string }) {
  return anonymousApi.sendRequest(authApi.finishSignIn, {
    body: await authorizeWithNetwork(stack, email),
  });
}

function getAccount(token: string) {
  return createApiClient({ serverUrl: stack.url, credentials: { token } }).sendRequest(
    authApi.getAccount,
    {},
  );
}

describe("signing in", () => {
  test.each([
    ["full", "vet"],
    ["limited", "vet"],
    ["support", "support"],
  ] as const)("maps the %s tier to the %s role", async (tier, role) => {
    const { member } = await signIn(createNetworkAccount(stack, { membership_tier: tier }));
    expect(member).toMatchObject({ membershipTier: tier, role });
  });

  test("rejects a lapsed membership", async () => {
    await expect(
      signIn(createNetworkAccount(stack, { membership_status: "lapsed" })),
    ).rejects.toMatchObject({
      status: 403,
      message: "A veterinary professional membership is required.",
    });
  });

  test("ignores a mobile that the network has not verified", async () => {
    const { member } = await signIn(createNetworkAccount(stack, { phone_number_verified: false }));
    expect(member).toMatchObject({ mobileE164: null, mobileConfirmed: false });
  });

  test("refuses a foreign return address", async () => {
    await expect(
      anonymousApi.sendRequest(authApi.startSignIn, {
        body: { returnTo: `${stack.url}/callback/../elsewhere` },
      }),
    ).rejects.toMatchObject({ status: 422 });
  });

  test("refuses a code that is presented with another device's attempt", async () => {
    const victim = await authorizeWithNetwork(stack, createNetworkAccount(stack).email);
    const other = await authorizeWithNetwork(stack, createNetworkAccount(stack).email);
    await expect(
      anonymousApi.sendRequest(authApi.finishSignIn, { body: { ...other, code: victim.code } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("accepts an attempt only once", async () => {
    const body = await authorizeWithNetwork(stack, createNetworkAccount(stack).email);
    await anonymousApi.sendRequest(authApi.finishSignIn, { body });
    await expect(anonymousApi.sendRequest(authApi.finishSignIn, { body })).rejects.toMatchObject({
      status: 403,
    });
  });

  test("refuses an expired attempt", async () => {
    const body = await authorizeWithNetwork(stack, createNetworkAccount(stack).email);
    await stack.advanceClock(16 * MINUTE_MS);
    await expect(anonymousApi.sendRequest(authApi.finishSignIn, { body })).rejects.toMatchObject({
      code: "sign_in_expired",
    });
  });

  test("stores the token only as a hash", async () => {
    const { token } = await signIn(createNetworkAccount(stack));
    expect(
      JSON.stringify(await stack.context.db.queryRows(sql`SELECT * FROM member_tokens`)),
    ).not.toContain(token);
  });
});

describe("an invitation by e-mail", () => {
  async function inviteByEmail(isVerified: boolean) {
    const practice = await createPractice(stack);
    const account = createNetworkAccount(stack, { email_verified: isVerified });
    await addMember(practice.scope, { networkMemberId: null, email: account.email });
    return { practice, account };
  }

  test("binds to a verified address", async () => {
    const { practice, account } = await inviteByEmail(true);
    expect((await signIn(account)).practices).toMatchObject([{ id: practice.id }]);
  });

  test("does not bind to an unverified address", async () => {
    const { account } = await inviteByEmail(false);
    expect((await signIn(account)).practices).toEqual([]);
  });

  test("does not bind again when the address changes hands", async () => {
    const { account } = await inviteByEmail(true);
    await signIn(account);
    account.sub = "another-person";
    expect((await signIn(account)).practices).toEqual([]);
  });
});

describe("losing access", () => {
  test("signing out revokes the token", async () => {
    const { vet } = await createScenario(stack);
    await vet.api.sendRequest(authApi.revokeToken, {});
    await expect(vet.getInbox()).rejects.toMatchObject({ status: 401 });
  });

  test("a removed member's socket is closed", async () => {
    const { practice, vet } = await createScenario(stack);
    const socket = await connectSocket(stack.url, vet.credentials);
    await removeMember(practice.scope, vet.key);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("the daily check signs out a member whose membership lapsed", async () => {
    const account = createNetworkAccount(stack);
    const { token } = await signIn(account);
    account.membership_status = "lapsed";
    await stack.advanceClock(DAY_MS + MINUTE_MS);
    await expect(getAccount(token)).rejects.toMatchObject({ status: 401 });
  });

  test("a network outage signs nobody out", async () => {
    const { token, member } = await signIn(createNetworkAccount(stack));
    stack.network.faults.unavailablePath = "/";
    await stack.advanceClock(2 * DAY_MS);
    expect((await getAccount(token)).member.id).toBe(member.id);
  });

  test("an outage just after the refresh token rotates signs nobody out", async () => {
    const { token, member } = await signIn(createNetworkAccount(stack));
    stack.network.faults.unavailablePath = "/me";
    await stack.advanceClock(2 * DAY_MS);
    stack.network.faults = {};
    await stack.advanceClock(DAY_MS);
    expect((await getAccount(token)).member.id).toBe(member.id);
  });

  test("a token expires 14 days after the last verification", async () => {
    const { token } = await signIn(createNetworkAccount(stack));
    stack.network.faults.unavailablePath = "/";
    await stack.advanceClock(15 * DAY_MS);
    await expect(getAccount(token)).rejects.toMatchObject({ status: 401 });
  });

  test("each verification extends the token", async () => {
    const { token, member } = await signIn(createNetworkAccount(stack));
    await stack.advanceClock(10 * DAY_MS);
    await stack.advanceClock(10 * DAY_MS);
    expect((await getAccount(token)).member.id).toBe(member.id);
  });
});
