import { randomUUID } from "node:crypto";

import { type NetworkAccount, toNetworkProfile } from "@longlead/dev/standIns/network/accounts";
import type { StandInAccount } from "@longlead/dev/standIns/telephony/state";
import { issueToken } from "@longlead/server/auth/service";
import { writePractice } from "@longlead/server/changes/service";
import { replaceCompanionAccess } from "@longlead/server/companion/access";
import { insertPractice } from "@longlead/server/practices/queries";
import {
  addMember,
  changePracticeSetup,
  type PracticeChanges,
  setProviderAccount,
} from "@longlead/server/practices/setup";
import { createApiClient } from "@longlead/shared/api/client";
import { clientsApi } from "@longlead/shared/api/clients";
import { conversationsApi } from "@longlead/shared/api/conversations";
import { messagesApi } from "@longlead/shared/api/messages";
import { sessionsApi } from "@longlead/shared/api/sessions";
import type { Client, ClientInput } from "@longlead/shared/schemas/clients";
import type { MessageInput } from "@longlead/shared/schemas/messages";
import type { SessionInput } from "@longlead/shared/schemas/sessions";

import type { Stack } from "./stack";

export const PRACTICE_NAME = "Maple Hollow Veterinary";

let phoneNumberCount = 0;

/** Unique within the process, so that tests can share one stand-in provider. */
export function createPhoneNumber(): string {
  phoneNumberCount += 1;
  return `+1202555${1000 + phoneNumberCount}`;
}

/** A time zone whose date does not change within the next hours. */
export function getDaytimeZone(): string {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 6 && utcHour < 18 ? "Atlantic/Reykjavik" : "Pacific/Auckland";
}

export interface PracticeOptions {
  /** `full`: validated caller and a texting number. `provider`: an account but neither. */
  setup?: "full" | "provider" | "none";
  name?: string;
  supportsMms?: boolean;
  supportsWhisper?: boolean;
}

export async function createPractice(
  stack: Stack,
  {
    setup = "full",
    name = PRACTICE_NAME,
    supportsMms = true,
    supportsWhisper = true,
  }: PracticeOptions = {},
) {
  const id = await insertPractice(stack.context.db, {
    name,
    timezone: "America/New_York",
    country: "US",
  });
  const scope = { ...stack.context, practiceId: id };
  const lineE164 = createPhoneNumber();
  const numberE164 = createPhoneNumber();
  const account: StandInAccount = {
    accountId: `AC${id}`,
    secret: randomUUID(),
    hostedNumbers: [lineE164],
    validatedNumbers: setup === "full" ? [numberE164] : [],
    webhookUrl: `${stack.context.settings.PUBLIC_URL}/api/telephony/${id}`,
  };

  if (setup !== "none") {
    stack.telephony.state.accounts.push(account);
    await setProviderAccount(scope, {
      ...account,
      baseUrl: stack.telephony.state.baseUrl,
      signingKey: account.secret,
      lineE164,
      supportsMms,
      supportsWhisper,
    });
  }
  const changeSetup = (changes: PracticeChanges) => changePracticeSetup(scope, changes);
  await changeSetup({
    practiceNumberE164: numberE164,
    ...(setup === "full" && { callerValidated: true, textingNumberE164: lineE164 }),
  });
  return { id, scope, lineE164, numberE164, account, changeSetup };
}
export type TestPractice = Awaited<ReturnType<typeof createPractice>>;

export function createNetworkAccount(
  stack: Stack,
  overrides: Partial<NetworkAccount> = {},
): NetworkAccount {
  const sub = randomUUID();
  const account: NetworkAccount = {
    sub,
    name: "Dr. Ife Okafor",
    email: `${sub}@example.org`,
    email_verified: true,
    phone_number: createPhoneNumber(),
    phone_number_verified: true,
    membership_status: "active",
    membership_tier: "full",
    ...overrides,
  };
  stack.network.accounts.push(account);
  return account;
}

export const SUPPORT_STAFF = { name: "Sam Rivera", membership_tier: "support" } as const;

export async function createStaff(
  stack: Stack,
  practice: TestPractice,
  overrides: Partial<NetworkAccount> = {},
) {
  const account = createNetworkAccount(stack, overrides);
  await addMember(practice.scope, { networkMemberId: account.sub, email: null });
  return signInStaff(stack, account);
}

/** A member signed in to their first practice, with shortcuts for the usual requests. */
export async function signInStaff(stack: Stack, account: NetworkAccount) {
  const key = { networkMemberId: account.sub, email: null };
  const signInResult = await issueToken(stack.context, toNetworkProfile(account));
  const credentials = { token: signInResult.token, practiceId: signInResult.practices[0]!.id };
  const api = createApiClient({ serverUrl: stack.url, credentials });

  return {
    id: signInResult.member.id,
    mobileE164: account.phone_number ?? "",
    account,
    key,
    signInResult,
    credentials,
    api,
    addClient: (input: Partial<ClientInput> = {}) =>
      api.sendRequest(clientsApi.createClient, {
        body: {
          firstName: "Dana",
          lastName: "Whitlock",
          mobileE164: createPhoneNumber(),
          pets: [{ name: "Biscuit", species: "dog" }],
          ...input,
        },
      }),
    getClient: ({ id }: Client) => api.sendRequest(clientsApi.getClient, { id }),
    getThread: (client: Pick<Client, "conversationId">) =>
      api.sendRequest(conversationsApi.getThreadPage, { id: client.conversationId }),
    getInbox: () => api.sendRequest(conversationsApi.listConversations, {}),
    getMessage: ({ id }: { id: string }) => api.sendRequest(messagesApi.getMessage, { id }),
    sendMessage: (client: Client, input: Partial<MessageInput> = {}) =>
      api.sendRequest(messagesApi.sendMessage, {
        body: {
          id: randomUUID(),
          conversationId: client.conversationId,
          body: "How is Biscuit?",
          ...input,
        },
      }),
    uploadMedia: (bytes: Buffer) =>
      api.sendRequest(messagesApi.uploadMedia, { body: new Uint8Array(bytes).buffer }),
    confirmVcpr: (client: Client) =>
      api.sendRequest(clientsApi.confirmVcpr, {
        id: client.pets[0]!.id,
        body: { note: "Examined in person." },
      }),
    bookSession: (client: Client, input: Partial<SessionInput> = {}) =>
      api.sendRequest(sessionsApi.createSession, {
        body: { clientId: client.id, petId: client.pets[0]!.id, durationMin: 15, ...input },
      }),
    getSession: ({ id }: { id: string }) => api.sendRequest(sessionsApi.getSession, { id }),
  };
}
export type TestStaff = Awaited<ReturnType<typeof createStaff>>;

export async function linkCompanion(stack: Stack, client: Client) {
  const credentials = { token: randomUUID() };
  await writePractice({ ...stack.context, practiceId: client.practiceId }, (transaction) =>
    replaceCompanionAccess(transaction, client.id, credentials.token),
  );
  return { credentials, api: createApiClient({ serverUrl: stack.url, credentials }) };
}

/** The usual starting point: a practice, a vet, and a client with one pet. */
export async function createScenario(stack: Stack, options?: PracticeOptions) {
  const practice = await createPractice(stack, options);
  const vet = await createStaff(stack, practice);
  return { practice, vet, client: await vet.addClient() };
}
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
