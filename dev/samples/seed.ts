import { randomUUID } from "node:crypto";

import { applyNetworkProfile } from "@longlead/server/auth/verification";
import { writePractice } from "@longlead/server/changes/service";
import { getClient, saveClients } from "@longlead/server/clients/queries";
import { insertVcpr } from "@longlead/server/clients/vcprQueries";
import { replaceCompanionAccess } from "@longlead/server/companion/access";
import type { Context, PracticeScope, Transaction } from "@longlead/server/context";
import { listActiveMembers, setTakesCalls } from "@longlead/server/practices/memberQueries";
import { insertPractice, listPractices } from "@longlead/server/practices/queries";
import {
  addMember,
  changePracticeSetup,
  setProviderAccount,
} from "@longlead/server/practices/setup";
import type { Member } from "@longlead/shared/schemas/practices";
import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

import { toNetworkProfile } from "../standIns/network/accounts";
import type { StandIns } from "../standIns/standIns";
import {
  FARM_VET,
  MAPLE_HOLLOW,
  SAMPLE_LOGINS,
  SAMPLE_PRACTICES,
  type SampleLogin,
  type SamplePractice,
  STONE_FIELD,
  VET,
} from "./people";
import { seedEvent } from "./seedEvents";
import { MAPLE_HOLLOW_CLIENTS, type SampleClient, STONE_FIELD_CLIENTS } from "./stories";

const STORIES = [
  { practice: MAPLE_HOLLOW, clients: MAPLE_HOLLOW_CLIENTS, vet: VET },
  { practice: STONE_FIELD, clients: STONE_FIELD_CLIENTS, vet: FARM_VET },
];

type SampleStandIns = Pick<StandIns, "network" | "telephony">;

function getMember(members: Member[], { account }: SampleLogin): Member {
  const member = members.find(({ networkMemberId }) => networkMemberId === account.sub);
  if (!member) throw new Error(`Sample login ${account.sub} is not a member of the practice`);
  return member;
}

async function seedClient(
  transaction: Transaction,
  sample: SampleClient,
  members: Member[],
  vetId: string,
): Promise<void> {
  const id = randomUUID();
  const pets = sample.pets.map((pet) => ({
    ...pet,
    id: randomUUID(),
    birthDate: format(subMonths(transaction.now, pet.ageInMonths), "yyyy-MM-dd"),
  }));
  await saveClients(transaction, [
    { ...sample, id, pets, email: sample.email ?? null, isUnknown: sample.lastName === "" },
  ]);
  if (sample.isLinked) await replaceCompanionAccess(transaction, id, randomUUID());
  for (const pet of pets) {
    if (pet.confirmedDaysAgo)
      await insertVcpr(
        { ...transaction, now: subDays(transaction.now, pet.confirmedDaysAgo) },
        pet.id,
        vetId,
        "Examined in person.",
      );
  }
  const client = await getClient(transaction, id);
  for (const event of sample.events)
    await seedEvent(
      { transaction, client, member: event.by && getMember(members, event.by) },
      event,
    );
}

async function seedPractice(scope: PracticeScope, sample: SamplePractice): Promise<void> {
  await changePracticeSetup(scope, {
    practiceNumberE164: sample.lineE164 ?? null,
    ...(sample.isFullySetUp && { callerValidated: true, textingNumberE164: sample.lineE164 }),
  });
  for (const { account } of SAMPLE_LOGINS.filter(({ practices }) => practices.includes(sample))) {
    await addMember(scope, { networkMemberId: account.sub, email: null });
    await applyNetworkProfile(scope, toNetworkProfile(account));
  }
  const story = STORIES.find(({ practice }) => practice === sample);
  if (!story) return;
  const members = await listActiveMembers(scope);
  const vetId = getMember(members, story.vet).id;
  await setTakesCalls(scope, vetId, true);
  for (const client of story.clients)
    await writePractice(scope, (transaction) => seedClient(transaction, client, members, vetId));
}

/** The stand-in provider has a new address and new secrets at every start. */
async function connectStandInProvider(
  scope: PracticeScope,
  { telephony }: SampleStandIns,
  lineE164: string,
): Promise<void> {
  const account = { accountId: `AC${scope.practiceId}`, secret: randomUUID() };
  telephony.state.accounts.push({
    ...account,
    hostedNumbers: [lineE164],
    validatedNumbers: [],
    webhookUrl: `${scope.settings.PUBLIC_URL}/api/telephony/${scope.practiceId}`,
  });
  await setProviderAccount(scope, {
    ...account,
    baseUrl: telephony.state.baseUrl,
    signingKey: account.secret,
    lineE164,
    supportsMms: true,
    supportsWhisper: true,
  });
}

/** Adds each sample practice that the database lacks, and connects all of them to the stand-ins. */
export async function prepareSamples(
  context: Context,
  standIns: SampleStandIns,
  timezone: string,
): Promise<void> {
  standIns.network.accounts.push(...SAMPLE_LOGINS.map(({ account }) => account));
  const existingPractices = await listPractices(context.db);
  for (const sample of SAMPLE_PRACTICES) {
    const existingId = existingPractices.find(({ name }) => name === sample.name)?.id;
    const scope = {
      ...context,
      practiceId:
        existingId ??
        (await insertPractice(context.db, { name: sample.name, timezone, country: "US" })),
    };
    if (sample.lineE164) await connectStandInProvider(scope, standIns, sample.lineE164);
    if (!existingId) await seedPractice(scope, sample);
  }
}
