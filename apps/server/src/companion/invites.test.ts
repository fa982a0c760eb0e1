import { randomUUID } from "node:crypto";

import { createApiClient } from "@longlead/shared/api/client";
import { clientsApi } from "@longlead/shared/api/clients";
import { companionApi } from "@longlead/shared/api/companion";
import { HOUR_MS } from "@longlead/shared/durations";
import { createPhoneNumber, createScenario, linkCompanion } from "@longlead/test/support/actors";
import { extractLinkCode, getPhone } from "@longlead/test/support/phones";
import { connectSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import sql from "sql-template-tag";
import { expect, test } from "vitest";

const stack = await startSuiteStack();
const redeemCode = (code: string) =>
  createApiClient({ serverUrl: stack.url }).sendRequest(companionApi.redeemLinkCode, {
    body: { code },
  });

async function sendInvite() {
  const scenario = await createScenario(stack);
  await scenario.vet.api.sendRequest(clientsApi.sendInvite, {
    id: scenario.client.id,
    body: { id: randomUUID() },
  });
  return {
    ...scenario,
    code: extractLinkCode((await getPhone(stack, scenario.client).waitForText()).body),
  };
}

test("the texted code links the client, however it is typed", async () => {
  const { vet, client, code } = await sendInvite();
  await redeemCode(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  expect((await vet.getClient(client)).companionLinked).toBe(true);
});

test("the code is readable in neither the thread nor the database", async () => {
  const { vet, client, code } = await sendInvite();
  const rows = await stack.context.db.queryRows(
    sql`SELECT messages::text FROM messages UNION ALL SELECT link_codes::text FROM link_codes`,
  );
  expect(JSON.stringify([rows, await vet.getThread(client)])).not.toContain(code);
});

test("a code works once, also under concurrent use", async () => {
  const { code } = await sendInvite();
  const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("a code expires after 72 hours", async () => {
  const { code } = await sendInvite();
  await stack.advanceClock(72 * HOUR_MS);
  await expect(redeemCode(code)).rejects.toMatchObject({ status: 422 });
});

test("a changed number voids an unused code", async () => {
  const { vet, client, code } = await sendInvite();
  await vet.api.sendRequest(clientsApi.updateClient, {
    id: client.id,
    body: { mobileE164: createPhoneNumber() },
  });
  await expect(redeemCode(code)).rejects.toMatchObject({ status: 422 });
});

test("a new link closes the earlier companion's socket", async () => {
  const { client, code } = await sendInvite();
  const earlierSocket = await connectSocket(stack.url, { token: (await redeemCode(code)).token });
  await linkCompanion(stack, client);
  await expect.poll(() => earlierSocket.connected).toBe(false);
});

test("staff can unlink a companion", async () => {
  const { vet, client } = await createScenario(stack);
  const companion = await linkCompanion(stack, client);
  await vet.api.sendRequest(clientsApi.unlinkCompanion, { id: client.id });
  await expect(companion.api.sendRequest(companionApi.getHome, {})).rejects.toMatchObject({
    status: 401,
  });
});
