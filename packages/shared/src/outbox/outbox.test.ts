import { createMemoryStorage } from "@longlead/test/support/memoryStorage";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createError, type ErrorCode } from "../api/errors";
import { HOUR_MS, MINUTE_MS } from "../durations";
import { APP_ROUTE } from "../rules/identity";
import { createDrafts } from "./drafts";
import { createOutbox } from "./outbox";

beforeEach(() => void vi.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => void vi.useRealTimers());

function createHarness(storage = createMemoryStorage()) {
  const failures = new Map<string, ErrorCode>();
  const attemptTimes: number[] = [];
  const sentIds: string[] = [];
  const fetchMessage = vi
    .fn<(id: string) => Promise<void>>()
    .mockRejectedValue(createError("not_found"));
  const outbox = createOutbox({
    storage,
    attachments: { readFile: vi.fn(), removeFile: vi.fn() },
    getTime: () => Date.now(),
    transport: {
      fetchMessage,
      uploadMedia: vi.fn(),
      async sendMessage({ id }) {
        attemptTimes.push(Date.now());
        if (failures.has(id)) throw createError(failures.get(id)!);
        sentIds.push(id);
      },
    },
  });
  return {
    outbox,
    failures,
    attemptTimes,
    sentIds,
    fetchMessage,
    writeMessage: (id: string, conversationId = "a") =>
      outbox.enqueueMessage({ id, conversationId, body: id, attachment: null, route: APP_ROUTE }),
    listStates: () => outbox.store.getState().entries.map(({ state }) => state),
    async stayOnline(durationMs = MINUTE_MS) {
      outbox.setOnline(true);
      await vi.advanceTimersByTimeAsync(durationMs);
    },
  };
}

test("five messages go in order after a long, flapping outage", async () => {
  const { outbox, failures, sentIds, writeMessage, stayOnline } = createHarness();
  for (const id of ["1", "2", "3", "4", "5"]) writeMessage(id);
  failures.set("1", "unreachable");
  for (let flapIndex = 0; flapIndex < 20; flapIndex += 1) {
    await stayOnline();
    outbox.setOnline(false);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
  }
  failures.clear();
  await stayOnline();
  expect(sentIds).toEqual(["1", "2", "3", "4", "5"]);
});

test("a message that is being edited waits, and so do those behind it", async () => {
  const { outbox, sentIds, writeMessage, stayOnline } = createHarness();
  for (const id of ["1", "2"]) writeMessage(id);
  const releaseEntry = outbox.holdEntry("1");
  await stayOnline();
  expect(sentIds).toEqual([]);
  releaseEntry();
  await stayOnline();
  expect(sentIds).toEqual(["1", "2"]);
});

test("a server error is retried three times with backoff, then fails", async () => {
  const { failures, attemptTimes, writeMessage, listStates, stayOnline } = createHarness();
  failures.set("1", "internal");
  writeMessage("1");
  await stayOnline();
  expect(attemptTimes.map((time) => time - attemptTimes[0]!)).toEqual([0, 1000, 4000, 13_000]);
  expect(listStates()).toEqual(["failed"]);
});

test("a refusal fails at once with its reason", async () => {
  const { outbox, failures, attemptTimes, writeMessage, stayOnline } = createHarness();
  failures.set("1", "client_deleted");
  writeMessage("1");
  await stayOnline();
  expect(attemptTimes).toHaveLength(1);
  expect(outbox.store.getState().entries).toMatchObject([
    { state: "refused", errorMessage: "This client was deleted." },
  ]);
});

test("a stuck conversation holds up only itself", async () => {
  const { failures, sentIds, writeMessage, stayOnline } = createHarness();
  failures.set("a1", "internal");
  writeMessage("a1", "a");
  writeMessage("a2", "a");
  writeMessage("b1", "b");
  await stayOnline();
  expect(sentIds).toEqual(["b1"]);
});

test("after a 401 halfway through, the rest go at the next sign-in", async () => {
  const storage = createMemoryStorage();
  const expired = createHarness(storage);
  expired.failures.set("3", "unauthenticated");
  for (const id of ["1", "2", "3", "4"]) expired.writeMessage(id);
  await expired.stayOnline();
  expired.outbox.setOnline(false);

  const renewed = createHarness(storage);
  await renewed.stayOnline();
  expect([expired.sentIds, renewed.sentIds]).toEqual([
    ["1", "2"],
    ["3", "4"],
  ]);
});

test("a message that waited for days has used no retries and asks first", async () => {
  const { outbox, writeMessage, stayOnline } = createHarness();
  writeMessage("1");
  await vi.advanceTimersByTimeAsync(72 * HOUR_MS);
  await stayOnline();
  expect(outbox.store.getState().entries).toMatchObject([{ state: "stale", retryCount: 0 }]);
});

test("a failed message that the server turns out to have cannot be edited", async () => {
  const { outbox, failures, fetchMessage, writeMessage, stayOnline } = createHarness();
  failures.set("1", "internal");
  writeMessage("1");
  await stayOnline();
  fetchMessage.mockResolvedValue();
  await expect(outbox.editEntry("1", { body: "Changed" })).rejects.toThrow("already been sent");
});

test("a message whose acknowledgement is outstanding cannot be discarded", async () => {
  const { outbox, failures, writeMessage, stayOnline } = createHarness();
  failures.set("1", "unreachable");
  writeMessage("1");
  await stayOnline(0);
  await expect(outbox.discardEntry("1")).rejects.toThrow("on its way");
});

// These literals are what release 1.0 stores. They must keep passing in every later release.
test("an outbox entry in format 1 is read and sent", async () => {
  const storage = createMemoryStorage();
  storage.set(
    "outbox/1",
    '{"formatVersion":1,"id":"1","conversationId":"a","sequence":1,"body":"Hello","attachment":{"fileName":"x.jpg","mediaType":"image","durationSec":null,"aspectRatio":1.5},"mediaId":"m","route":{"channel":"sms","sentAs":"practice","fromE164":"+12025550100"},"state":"queued","errorMessage":null,"retryCount":0,"mayBeOnServer":false,"createdAt":1800000000000,"approvedAt":1800000000000}',
  );
  const { sentIds, stayOnline } = createHarness(storage);
  await stayOnline();
  expect(sentIds).toEqual(["1"]);
});

test("a draft in format 1 is read", () => {
  const storage = createMemoryStorage();
  storage.set(
    "draft/a",
    '{"formatVersion":1,"body":"Hello","attachment":null,"preferredChannel":"sms"}',
  );
  expect(createDrafts(storage).store.getState()).toMatchObject({
    a: { body: "Hello", preferredChannel: "sms" },
  });
});
