import { randomUUID } from "node:crypto";

import { RATE_LIMITS } from "@longlead/server/security/rateLimiter";
import { callsApi } from "@longlead/shared/api/calls";
import { errorBodySchema } from "@longlead/shared/api/errors";
import { companionRequestSchemas, staffRequestSchemas } from "@longlead/shared/realtime/events";
import fc from "fast-check";
import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import { createScenario } from "../support/actors";
import { connectRecordingSocket } from "../support/sockets";
import { startSuiteStack } from "../support/suite";
import { EVENT_SAMPLES, ROUTE_RULES, type SampleRequest, sendSample } from "./support/routeRules";
import { createSettledWorld, createWorld } from "./support/world";

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 30);
const stack = await startSuiteStack();

const oddStringArbitrary = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "x\udc00",
    "\u202eevil",
    "ﷺ".repeat(80),
    "'; DROP TABLE clients; --",
    "%",
    "\\",
    "__proto__",
    "-1",
    "1e400",
    "9007199254740991",
    "99999999999999999999",
    "0000-00-00",
    "2027-02-30T00:00:00Z",
    "2090-01-01T00:00:00+23:59",
    "+275760-09-13T00:00:00Z",
    "00000000-0000-0000-0000-000000000000",
  ),
  fc
    .constantFrom("2090-01-01T00:00:00+23:59", "\0", "x")
    .map((key) => Buffer.from(`00000000-0000-0000-0000-000000000000${key}`).toString("base64url")),
  fc.string({ unit: "binary" }),
  fc.constantFrom(139, 1601, 3000).map((length) => `${"x".repeat(length)}🐶`),
);
const oddValueArbitrary = fc.oneof(
  oddStringArbitrary,
  oddStringArbitrary,
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom(undefined, 2 ** 31, -1, 0.5, "x".repeat(70_000)),
);

/** Replaces one value somewhere inside `sample`. */
function mutateValue(
  sample: unknown,
  replacementArbitrary: fc.Arbitrary<unknown>,
): fc.Arbitrary<any> {
  if (sample instanceof Uint8Array)
    return fc.oneof(
      fc.uint8Array(),
      fc.nat(sample.length).map((length) => sample.subarray(0, length)),
    );
  const entries = typeof sample === "object" && sample ? Object.entries(sample) : [];
  if (entries.length === 0) return replacementArbitrary;
  return fc.oneof(
    ...entries.map(([key, value]) =>
      fc
        .oneof(replacementArbitrary, mutateValue(value, replacementArbitrary))
        .map((replacement) =>
          Object.assign(structuredClone(sample as object), { [key]: replacement }),
        ),
    ),
  );
}

function mutateRequest(sample: SampleRequest): fc.Arbitrary<SampleRequest>[] {
  const replacements = {
    id: oddStringArbitrary.map((text) => `x${text}`),
    query: oddStringArbitrary,
    body: oddValueArbitrary,
  };
  return (["id", "query", "body"] as const)
    .filter((part) => sample[part])
    .map((part) =>
      mutateValue(sample[part], replacements[part]).map((value) => ({ ...sample, [part]: value })),
    );
}

const sampleWorld = await createSettledWorld(stack);
const routesWithInput = Object.entries(ROUTE_RULES).filter(
  ([, [, buildSample]]) => Object.keys(buildSample(sampleWorld)).length > 0,
);

test.each(routesWithInput)(
  "%s never fails or writes partially on odd input",
  async (route, [audience, buildSample]) => {
    const world = route.startsWith("GET") ? sampleWorld : await createWorld(stack);
    const sender = {
      ...(audience === "client" ? world.companion : world.vet).credentials,
      signingKey: world.practice.account.secret,
    };
    // `chain` builds a new sample for each run, so that idempotency keys are not repeated.
    const requestArbitrary = fc
      .constant(world)
      .chain((target) => fc.oneof(...mutateRequest(buildSample(target))));
    let revision = await world.readSettledRevision();
    await fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        const previousRevision = revision;
        const { status, text } = await sendSample(stack.url, route, request, sender);
        revision = await world.readSettledRevision();
        expect(status).toBeLessThan(500);
        if (status >= 400)
          expect([errorBodySchema.safeParse(JSON.parse(text)).success, revision]).toEqual([
            true,
            previousRevision,
          ]);
      }),
      { numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
);

describe.each([
  ["vet", staffRequestSchemas],
  ["companion", companionRequestSchemas],
] as const)("the %s's socket", (party, schemas) => {
  test.each(Object.keys(schemas))(
    "%s never fails or writes partially on odd input",
    async (name) => {
      const socket = await connectRecordingSocket(stack.url, sampleWorld[party].credentials);
      const payloadArbitrary = fc
        .uuid()
        .chain((id) =>
          fc.oneof(
            oddValueArbitrary,
            mutateValue({ ...EVENT_SAMPLES[name]!(sampleWorld), id }, oddValueArbitrary),
          ),
        );
      await fc.assert(
        fc.asyncProperty(payloadArbitrary, async (payload) => {
          const revision = await sampleWorld.readSettledRevision();
          const answer = await socket.sendRequest(name, payload);
          expect(answer.status).not.toBe(500);
          if (answer.error) expect(await sampleWorld.readSettledRevision()).toBe(revision);
        }),
        { numRuns: RUN_COUNT, endOnFailure: true },
      );
    },
  );
});

test.each([
  ["malformed JSON", "{", 400],
  ["an oversized body", JSON.stringify({ code: "x".repeat(300_000) }), 413],
  ["deep nesting", `{"code":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, 422],
])("%s is refused in the usual error format", async (_title, body, expectedStatus) => {
  const response = await fetch(`${stack.url}/api/companion/link`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body,
  });
  expect([response.status, errorBodySchema.safeParse(await response.json()).success]).toEqual([
    expectedStatus,
    true,
  ]);
});

describe("a member's daily limit", () => {
  async function exhaustLimit(name: keyof typeof RATE_LIMITS, memberId: string): Promise<void> {
    await stack.context.rateLimiter.consumePoint(name, memberId);
    await stack.context.db.execute(
      sql`UPDATE rate_limits SET points = ${RATE_LIMITS[name].points} WHERE key = ${`${name}:${memberId}`}`,
    );
  }

  test("stops texts", async () => {
    const { vet, client } = await createScenario(stack);
    await exhaustLimit("textsPerMember", vet.id);
    await expect(vet.sendMessage(client)).rejects.toMatchObject({ status: 429 });
  });

  test("stops calls", async () => {
    const { vet, client } = await createScenario(stack);
    await exhaustLimit("callsPerMember", vet.id);
    await expect(
      vet.api.sendRequest(callsApi.placeCall, { body: { id: randomUUID(), clientId: client.id } }),
    ).rejects.toMatchObject({ status: 429 });
  });
});
