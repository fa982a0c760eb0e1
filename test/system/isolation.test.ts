import { apiRoutes } from "@longlead/server/http/routes";
import { removeMember } from "@longlead/server/practices/setup";
import { clientsApi } from "@longlead/shared/api/clients";
import { sessionsApi } from "@longlead/shared/api/sessions";
import {
  COMPANION_NAMESPACE,
  companionRequestSchemas,
  staffRequestSchemas,
} from "@longlead/shared/realtime/events";
import { describe, expect, test } from "vitest";

import { createScenario, createStaff, linkCompanion, SUPPORT_STAFF } from "../support/actors";
import { getPhone } from "../support/phones";
import { connectRecordingSocket, connectSocket } from "../support/sockets";
import { startSuiteStack } from "../support/suite";
import {
  type Audience,
  EVENT_SAMPLES,
  ROUTE_RULES,
  type Sender,
  sendSample,
} from "./support/routeRules";
import {
  CLINICAL_NOTE,
  createSettledWorld,
  createWorld,
  SMS_BODY,
  type World,
} from "./support/world";

const stack = await startSuiteStack();
const world = await createSettledWorld(stack);
const foreign = await createScenario(stack);
const otherClient = await linkCompanion(stack, await world.vet.addClient({ firstName: "Owen" }));
const removedMember = await createStaff(stack, world.practice);
await removeMember(world.practice.scope, removedMember.key);

const practiceId = world.practice.id;
const privateValues = [
  world.client.id,
  world.client.mobileE164,
  world.message.id,
  world.session.id,
  world.call.id,
  CLINICAL_NOTE,
];
const staffOnlyValues = [CLINICAL_NOTE, SMS_BODY, world.vet.mobileE164];
const findLeaks = (text: string, values: string[]) =>
  values.filter((value) => text.includes(value));

/** `admittedTo` lists the audiences in which the outsider may act, on their own data only. */
async function listOutsiders(): Promise<
  { name: string; sender: Sender; admittedTo: Audience[] }[]
> {
  const createToken = async () => (await createStaff(stack, foreign.practice)).credentials.token;
  const removed = await createStaff(stack, world.practice);
  await removeMember(world.practice.scope, removed.key);
  return [
    { name: "nobody", sender: { practiceId }, admittedTo: [] },
    { name: "a removed member", sender: removed.credentials, admittedTo: ["any_member"] },
    {
      name: "a foreign member naming this practice",
      sender: { token: await createToken(), practiceId },
      admittedTo: ["any_member"],
    },
    {
      name: "a foreign member in their own practice",
      sender: {
        token: await createToken(),
        practiceId: foreign.practice.id,
        signingKey: foreign.practice.account.secret,
      },
      admittedTo: ["any_member", "staff", "owner"],
    },
    {
      name: "another client",
      sender: { ...otherClient.credentials, practiceId },
      admittedTo: ["client"],
    },
  ];
}

test("every route and event has a rule", () => {
  expect(Object.keys(ROUTE_RULES).sort()).toEqual(
    apiRoutes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`).sort(),
  );
  expect(new Set(Object.keys(EVENT_SAMPLES))).toEqual(
    new Set(Object.keys({ ...staffRequestSchemas, ...companionRequestSchemas })),
  );
});

describe.each(Object.entries(ROUTE_RULES))("%s", (route, [audience, buildSample]) => {
  const sendAs = (sender: Sender, target: World = world) =>
    sendSample(stack.url, route, buildSample(target), sender);

  test("neither serves nor changes this practice's data for an outsider", async () => {
    const outsiders = await listOutsiders();
    const revision = await world.readSettledRevision();
    const { id, hasForeignId } = buildSample(world);
    for (const { name, sender, admittedTo } of outsiders) {
      const { status, text } = await sendAs(sender);
      if (audience !== "anyone" && !admittedTo.includes(audience))
        expect(status, name).toBeOneOf([401, 403]);
      else if (id || hasForeignId) expect(status, name).toBe(404);
      expect(findLeaks(text, privateValues), name).toEqual([]);
    }
    expect(await world.readSettledRevision()).toBe(revision);
  });

  test("gives the client only what the companion may see", async () => {
    const { status, text } = await sendAs({ ...world.companion.credentials, practiceId });
    if (audience !== "anyone")
      expect(status).toBeOneOf(audience === "client" ? [200, 201] : [401, 403]);
    expect(findLeaks(text, staffOnlyValues)).toEqual([]);
  });

  if (audience === "anyone") return;
  test("admits support staff only where the rule says so", async () => {
    const target = route.startsWith("GET") ? world : await createWorld(stack);
    const { status } = await sendAs(
      (await createStaff(stack, target.practice, SUPPORT_STAFF)).credentials,
      target,
    );
    expect([401, 403, 404].includes(status)).toBe(
      audience !== "staff" && audience !== "any_member",
    );
  });
});

describe("sockets", () => {
  test.each([
    ["nobody", { token: "none", practiceId }, "/"],
    ["a removed member", removedMember.credentials, "/"],
    ["a foreign member", { ...foreign.vet.credentials, practiceId }, "/"],
    ["a client on the staff namespace", { ...world.companion.credentials, practiceId }, "/"],
    ["a member on the companion namespace", world.vet.credentials, COMPANION_NAMESPACE],
  ])("the handshake refuses %s", async (_title, credentials, namespace) => {
    await expect(connectSocket(stack.url, credentials, namespace)).rejects.toMatchObject({
      data: { status: expect.toBeOneOf([401, 403]) },
    });
  });

  describe.each([
    ["a foreign member", foreign.vet.credentials, Object.keys(staffRequestSchemas)],
    ["another client", otherClient.credentials, Object.keys(companionRequestSchemas)],
  ])("%s", (_title, credentials, eventNames) => {
    test.each(eventNames)("cannot read, change or reach the client through %s", async (name) => {
      const victim = await connectRecordingSocket(stack.url, world.companion.credentials);
      const revision = await world.readSettledRevision();
      const answer = await (
        await connectRecordingSocket(stack.url, credentials)
      ).sendRequest(name, EVENT_SAMPLES[name]!(world));
      await victim.sendRequest("heartbeat");
      expect(findLeaks(JSON.stringify(answer), privateValues)).toEqual([]);
      expect([victim.events, await world.readSettledRevision()]).toEqual([[], revision]);
    });
  });

  test("support staff cannot enter the room with a colleague's token", async () => {
    const support = await connectRecordingSocket(
      stack.url,
      (await createStaff(stack, world.practice, SUPPORT_STAFF)).credentials,
    );
    expect(
      await support.sendRequest("room:presence", EVENT_SAMPLES["room:presence"]!(world)),
    ).toMatchObject({ status: 403 });
  });

  test("a practice's events reach no outsider, and nothing staff-only reaches the client", async () => {
    const { vet, client, session, practice, companion } = world;
    const sockets = await Promise.all(
      [companion.credentials, otherClient.credentials, foreign.vet.credentials].map((credentials) =>
        connectRecordingSocket(stack.url, credentials),
      ),
    );
    await vet.sendMessage(client);
    await vet.sendMessage(client, { channel: "sms", body: SMS_BODY });
    await getPhone(stack, client).sendText(practice, SMS_BODY);
    await vet.api.sendRequest(sessionsApi.saveNotes, {
      id: session.id,
      body: { baseNotes: CLINICAL_NOTE, notes: `${CLINICAL_NOTE}.` },
    });
    await Promise.all(sockets.map((socket) => socket.sendRequest("heartbeat")));

    expect(sockets.map(({ events }) => events.map(({ name }) => name))).toEqual([
      ["message:new", "session:update"],
      [],
      [],
    ]);
    expect(findLeaks(JSON.stringify(sockets[0]!.events), staffOnlyValues)).toEqual([]);
  });
});

describe("an id from another practice inside a body", () => {
  const { vet, client } = foreign;

  test.each([
    ["a media id", () => vet.sendMessage(client, { mediaId: world.appMedia.id })],
    ["a pet id", () => vet.bookSession(client, { petId: world.petId })],
    ["a host id", () => vet.bookSession(client, { hostId: world.vet.id })],
    [
      "a merge target",
      () =>
        vet.api.sendRequest(clientsApi.mergeClient, {
          id: client.id,
          body: { targetClientId: world.client.id },
        }),
    ],
    [
      "a pet in a client's list",
      () =>
        vet.api.sendRequest(clientsApi.updateClient, {
          id: client.id,
          body: { pets: [{ id: world.petId, name: "Taken", species: "cat" }] },
        }),
    ],
  ])("%s is refused", async (_title, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: expect.toBeOneOf([404, 422]) });
  });

  test("a reused message id stores a separate message", async () => {
    expect(await vet.sendMessage(client, { id: world.message.id, body: "Mine" })).toMatchObject({
      body: "Mine",
      mediaUrl: null,
    });
  });

  test("a reused session id creates a separate session", async () => {
    expect(await vet.bookSession(client, { id: world.session.id })).toMatchObject({
      notes: "",
      participants: [],
    });
  });
});

test.each([
  ["messages", world.text.id],
  ["media", world.smsMedia.id],
])("the client cannot read the %s of a text", async (resource, id) => {
  expect(
    (
      await sendSample(
        stack.url,
        `GET /companion/${resource}/:id`,
        { id },
        world.companion.credentials,
      )
    ).status,
  ).toBe(404);
});
