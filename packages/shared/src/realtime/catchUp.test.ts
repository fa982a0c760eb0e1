import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createCatchUp } from "./catchUp";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createHarness(serverRevision: number, initialRevision = 0) {
  const state = { revision: initialRevision as number | null, fetchedRevisions: [] as number[] };
  const catchUp = createCatchUp({
    getRevision: () => state.revision,
    setRevision: (revision) => void (state.revision = revision),
    clearCache: () => void (state.revision = null),
    storeChanges: () => undefined,
    async fetchChanges(after) {
      const revision = Math.min(serverRevision, after + 3);
      for (let fetched = after + 1; fetched <= revision; fetched += 1)
        state.fetchedRevisions.push(fetched);
      return { changes: {}, revision, hasMore: revision < serverRevision };
    },
  });
  return { state, catchUp };
}

test("whatever events are lost or reordered, a heartbeat leaves no revision unseen", async () => {
  const revisions = Array.from({ length: 12 }, (_, index) => index + 1);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(revisions), async (receivedRevisions) => {
      const { state, catchUp } = createHarness(12);
      receivedRevisions.forEach((revision) => catchUp.observeEvent(revision));
      await catchUp.observeHeartbeat(12);
      expect(new Set([...receivedRevisions, ...state.fetchedRevisions])).toEqual(
        new Set(revisions),
      );
    }),
  );
});

test("a live event after a gap fetches the missed ones without waiting for a heartbeat", async () => {
  const { state, catchUp } = createHarness(3);
  catchUp.observeEvent(3);
  await vi.runAllTimersAsync();
  expect(state.fetchedRevisions).toEqual([1, 2, 3]);
});

test("events that merely overtake each other cause no fetch", async () => {
  const { state, catchUp } = createHarness(2);
  catchUp.observeEvent(2);
  catchUp.observeEvent(1);
  await vi.runAllTimersAsync();
  expect(state).toEqual({ revision: 2, fetchedRevisions: [] });
});

test("a cache that is ahead of a restored database starts over", async () => {
  const { state, catchUp } = createHarness(5, 9);
  await catchUp.observeHeartbeat(5);
  expect(state.revision).toBe(5);
});
