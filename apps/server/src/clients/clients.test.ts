import { clientsApi } from "@longlead/shared/api/clients";
import { companionApi } from "@longlead/shared/api/companion";
import { conversationsApi } from "@longlead/shared/api/conversations";
import {
  createPhoneNumber,
  createScenario,
  createStaff,
  linkCompanion,
  SUPPORT_STAFF,
} from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { describe, expect, test } from "vitest";

const stack = await startSuiteStack();

test("support staff cannot turn a confirmed pet into another animal", async () => {
  const { practice, vet, client } = await createScenario(stack);
  await vet.confirmVcpr(client);
  const { api } = await createStaff(stack, practice, SUPPORT_STAFF);
  const pets = [{ id: client.pets[0]!.id, name: "Milo", species: "cat" as const }];
  await expect(
    api.sendRequest(clientsApi.updateClient, { id: client.id, body: { pets } }),
  ).rejects.toMatchObject({
    fields: { "pets.0.name": expect.stringContaining("Only a vet") },
  });
});

describe("adding a client", () => {
  test("stores a typed number as E.164", async () => {
    const { vet } = await createScenario(stack);
    expect((await vet.addClient({ mobileE164: "(202) 555-0143" })).mobileE164).toBe("+12025550143");
  });

  test("names the client who already has the number", async () => {
    const { vet, client } = await createScenario(stack);
    await expect(vet.addClient({ mobileE164: client.mobileE164 })).rejects.toMatchObject({
      status: 422,
      fields: { mobileE164: "Dana Whitlock already has this mobile number." },
    });
  });

  test("creates one client when the same number is added concurrently", async () => {
    const { vet } = await createScenario(stack);
    const mobileE164 = createPhoneNumber();
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => vet.addClient({ mobileE164 })));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("reports every invalid field by its path", async () => {
    const { vet } = await createScenario(stack);
    const error = await vet
      .addClient({
        firstName: " ",
        email: "dana",
        pets: [{ name: "Miso", species: "cat", birthDate: "2021-02-30" }],
      })
      .catch((reason) => reason);
    expect(Object.keys(error.fields).sort()).toEqual(["email", "firstName", "pets.0.birthDate"]);
  });

  test("keeps the client out of the Inbox until the first message", async () => {
    const { vet } = await createScenario(stack);
    expect((await vet.getInbox()).items).toEqual([]);
  });
});

describe("searching", async () => {
  const { vet } = await createScenario(stack);
  const client = await vet.addClient({
    firstName: "Zoë",
    lastName: "O’Łoś",
    mobileE164: "+12025550143",
    pets: [{ name: "Crème", species: "cat" }],
  });
  await vet.sendMessage(client);

  test.each(["zoe", "ZOË", "o'los", "creme zoe", "555-0143", "(202) 555 0143"])(
    "finds the client and their conversation by %s",
    async (q) => {
      expect(
        (await vet.api.sendRequest(clientsApi.listClients, { query: { q } })).items,
      ).toMatchObject([{ id: client.id }]);
      expect(
        (await vet.api.sendRequest(conversationsApi.listConversations, { query: { q } })).items,
      ).toMatchObject([{ clientId: client.id }]);
    },
  );

  test.each(["%", "_", "\\"])("treats %s as text", async (q) => {
    expect((await vet.api.sendRequest(clientsApi.listClients, { query: { q } })).items).toEqual([]);
  });
});

test("paging lists each client once, also among equal names", async () => {
  const { vet, client } = await createScenario(stack);
  const added = await Promise.all([1, 2, 3, 4].map(() => vet.addClient()));
  const listedIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await vet.api.sendRequest(clientsApi.listClients, { query: { limit: 2, cursor } });
    listedIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(listedIds).toEqual([client, ...added].map(({ id }) => id).sort());
});

describe("editing a client", () => {
  test("leaves omitted fields unchanged", async () => {
    const { vet, client } = await createScenario(stack);
    const updated = await vet.api.sendRequest(clientsApi.updateClient, {
      id: client.id,
      body: { lastName: "Reyes" },
    });
    expect(updated).toEqual({ ...client, lastName: "Reyes", version: updated.version });
  });

  test("keeps the relationship of a pet that is listed without its id", async () => {
    const { vet, client } = await createScenario(stack);
    const vcpr = await vet.confirmVcpr(client);
    const updated = await vet.api.sendRequest(clientsApi.updateClient, {
      id: client.id,
      body: { pets: [{ name: "Biscuit", species: "dog" }] },
    });
    expect(updated.pets).toMatchObject([{ vcpr: { id: vcpr.id } }]);
  });

  test("keeps a pet that the form did not know of", async () => {
    const { vet, client } = await createScenario(stack);
    const updated = await vet.api.sendRequest(clientsApi.updateClient, {
      id: client.id,
      body: { pets: [{ name: "Miso", species: "cat" }], knownPetIds: [] },
    });
    expect(updated.pets.map(({ name }) => name)).toEqual(["Miso", "Biscuit"]);
  });

  test("keeps the sessions of a removed pet", async () => {
    const { vet, client } = await createScenario(stack);
    const session = await vet.bookSession(client);
    await vet.api.sendRequest(clientsApi.updateClient, { id: client.id, body: { pets: [] } });
    expect(await vet.getSession(session)).toMatchObject({
      petName: "Biscuit",
      status: "cancelled",
    });
  });

  test("ends companion access when the number changes", async () => {
    const { vet, client } = await createScenario(stack);
    const companion = await linkCompanion(stack, client);
    await vet.api.sendRequest(clientsApi.updateClient, {
      id: client.id,
      body: { mobileE164: createPhoneNumber() },
    });
    await expect(companion.api.sendRequest(companionApi.getHome, {})).rejects.toMatchObject({
      status: 401,
    });
  });
});

describe("deleting a client", async () => {
  const { practice, vet, client } = await createScenario(stack);
  const companion = await linkCompanion(stack, client);
  const session = await vet.bookSession(client);
  await vet.api.sendRequest(clientsApi.deleteClient, { id: client.id });

  test("removes the client", async () => {
    await expect(vet.getClient(client)).rejects.toMatchObject({ status: 404 });
  });

  test("keeps the conversation readable as archived", async () => {
    expect(await vet.getThread(client)).toMatchObject({
      conversation: { archived: true },
      items: [{ channel: "app" }],
    });
  });

  test("cancels coming sessions", async () => {
    expect((await vet.getSession(session)).status).toBe("cancelled");
  });

  test("ends companion access", async () => {
    await expect(companion.api.sendRequest(companionApi.getHome, {})).rejects.toMatchObject({
      status: 401,
    });
  });

  test("refuses further messages with that reason", async () => {
    await expect(vet.sendMessage(client, { channel: "app" })).rejects.toMatchObject({
      code: "client_deleted",
    });
  });

  test("treats a later text from the number as a new unknown client", async () => {
    await getPhone(stack, client).sendText(practice, "Hello");
    expect((await vet.getInbox()).clients).toMatchObject([
      { isUnknown: true, mobileE164: client.mobileE164 },
    ]);
  });
});

describe("merging", () => {
  test("moves an unknown number and its messages to the named client", async () => {
    const { practice, vet, client } = await createScenario(stack);
    const mobileE164 = createPhoneNumber();
    await getPhone(stack, { mobileE164 }).sendText(practice, "New phone, it's Dana");
    const [unknown] = (await vet.getInbox()).clients;

    await vet.api.sendRequest(clientsApi.mergeClient, {
      id: unknown!.id,
      body: { targetClientId: client.id },
    });

    expect(await vet.getThread(client)).toMatchObject({
      client: { mobileE164 },
      conversation: { unreadCount: 1 },
      items: [{ body: "New phone, it's Dana" }],
    });
    expect((await vet.getInbox()).items).toHaveLength(1);
  });

  test("refuses to merge a named client", async () => {
    const { vet, client } = await createScenario(stack);
    const other = await vet.addClient();
    await expect(
      vet.api.sendRequest(clientsApi.mergeClient, {
        id: other.id,
        body: { targetClientId: client.id },
      }),
    ).rejects.toMatchObject({ status: 409 });
  });
});
