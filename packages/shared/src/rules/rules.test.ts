import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { MINUTE_MS } from "../durations";
import { sessionStatusSchema } from "../schemas/sessions";
import { resolveCallIdentity, resolveTextIdentity } from "./identity";
import { type DeliveryState, isForwardReceipt, type Receipt } from "./messageState";
import { mergeNotes } from "./notesMerge";
import { getRelationshipStatus } from "./relationship";
import { matchesSearchTerms, parseSearchTerms } from "./search";
import { getDueStatus, getJoinBlocker } from "./sessionState";

describe("identity", () => {
  const practiceArbitrary = fc.record({
    hasProvider: fc.constant(true),
    practiceNumberE164: fc.constantFrom(null, "+12025550100"),
    textingNumberE164: fc.constantFrom(null, "+12025550101"),
    landlineTexting: fc.boolean(),
    callerValidated: fc.boolean(),
  });

  test("a call shows the practice exactly when its number is set and validated", () => {
    fc.assert(
      fc.property(practiceArbitrary, (practice) => {
        const expected =
          practice.callerValidated && practice.practiceNumberE164
            ? ["practice", "+12025550100"]
            : ["mobile", "+12025550110"];
        const { callerIdShown, callerIdE164 } = resolveCallIdentity(practice, {
          mobileE164: "+12025550110",
        });
        expect([callerIdShown, callerIdE164]).toEqual(expected);
      }),
    );
  });

  test("caller validation never affects texts", () => {
    fc.assert(
      fc.property(
        practiceArbitrary,
        (practice) =>
          void expect(
            resolveTextIdentity({ ...practice, ...{ callerValidated: !practice.callerValidated } }),
          ).toEqual(resolveTextIdentity(practice)),
      ),
    );
  });
});

describe("sessions", () => {
  const startTime = Date.parse("2027-01-08T15:00:00Z");
  const sessionArbitrary = fc.record({
    status: fc.constantFrom(...sessionStatusSchema.options),
    scheduledAt: fc.constant(new Date(startTime).toISOString()),
    metAt: fc.constant(null),
  });
  const timeArbitrary = fc
    .integer({ min: -20, max: 20 })
    .map((minutes) => startTime + minutes * MINUTE_MS);

  test("none can be joined without a relationship", () => {
    fc.assert(
      fc.property(
        sessionArbitrary,
        timeArbitrary,
        (session, now) => getJoinBlocker(session, false, now) !== null,
      ),
    );
  });

  test("none is both joinable and due to be missed", () => {
    fc.assert(
      fc.property(
        sessionArbitrary,
        timeArbitrary,
        (session, now) =>
          getJoinBlocker(session, true, now) !== null ||
          getDueStatus(session, false, now) !== "missed",
      ),
      { numRuns: 1000 },
    );
  });
});

test("receipts give the same final status in any order", () => {
  const receipts: Receipt[] = [
    { status: "sent", failureReason: null },
    { status: "delivered", failureReason: null },
    { status: "failed", failureReason: "unreachable" },
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...receipts), { minLength: 1 }), (received) => {
      const finalState = received.reduce<DeliveryState>(
        (state, receipt) => (isForwardReceipt(state, receipt) ? receipt : state),
        { status: "queued", failureReason: null },
      );
      expect(finalState).toBe(receipts.findLast((receipt) => received.includes(receipt)));
    }),
  );
});

describe("mergeNotes", () => {
  const linesArbitrary = fc.shuffledSubarray([..."abcdefgh"], { minLength: 1 });

  test("keeps every line that either side added", () => {
    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, linesArbitrary, (base, local, remote) => {
        const merged = mergeNotes({
          base: base.join("\n"),
          local: local.join("\n"),
          remote: remote.join("\n"),
        });
        expect(merged.split("\n")).toEqual(
          expect.arrayContaining([...local, ...remote].filter((line) => !base.includes(line))),
        );
      }),
      { numRuns: 500 },
    );
  });

  test("combines edits to different lines without duplicates", () => {
    expect(mergeNotes({ base: "a\n\nb", local: "A\n\nb", remote: "a\n\nB" })).toBe("A\n\nB");
  });
});

test.each([
  ["2026-01-09T00:00:00Z", "confirmed"],
  ["2026-01-07T00:00:00Z", "review_due"],
])("a relationship confirmed at %s is %s on 2027-01-08", (confirmedAt, expected) => {
  expect(getRelationshipStatus({ confirmedAt }, Date.parse("2027-01-08T00:00:00Z"))).toBe(expected);
});

test("a Latin or Greek name is found in upper case", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zß-öø-ľα-ω]{1,12}$/), (firstName) =>
      matchesSearchTerms(
        { firstName, lastName: "", mobileE164: "", pets: [] },
        parseSearchTerms(firstName.toUpperCase()),
      ),
    ),
  );
});
