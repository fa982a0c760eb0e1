import { createMemoryStorage } from "@longlead/test/support/memoryStorage";
import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createError } from "../api/errors";
import { APP_ROUTE } from "../rules/identity";
import type { MessageInput } from "../schemas/messages";
import { createOutbox, type Outbox } from "./outbox";

const CONVERSATION_IDS = ["a", "b", "c"];

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("write"),
      conversationId: fc.constantFrom(...CONVERSATION_IDS),
      hasPhoto: fc.boolean(),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant("settle"),
      index: fc.nat(),
      fate: fc.constantFrom(
        "acknowledged",
        "ack_lost",
        "request_lost",
        "arrives_late",
        "server_error",
      ),
    }),
  },
  fc.record({ type: fc.constantFrom("disconnect", "connect", "restart") }),
  fc.record({ type: fc.constantFrom("connect", "wait", "deliver_late") }),
  fc.record({ type: fc.constant("discard"), index: fc.nat() }),
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Fate = Extract<Step, { type: "settle" }>["fate"];

/** A device that can be killed, an unreliable link, and a server that deduplicates by id. */
function createSimulation() {
  const storage = createMemoryStorage();
  const written: { id: string; conversationId: string; mediaId: string | null }[] = [];
  const discardedIds = new Set<string>();
  const stored = new Map<string, MessageInput>();
  const lateEffects: (() => unknown)[] = [];
  let pendingRequests: ((fate: Fate) => void)[] = [];
  let killApp = () => {};

  function sendRequest<Result>(applyOnServer: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      pendingRequests.push((fate) => {
        if (fate === "acknowledged") return resolve(applyOnServer());
        if (fate === "ack_lost") applyOnServer();
        if (fate === "arrives_late") lateEffects.push(applyOnServer);
        reject(createError(fate === "server_error" ? "internal" : "unreachable"));
      });
    });
  }

  function startApp(): Outbox {
    let isAlive = true;
    const started = createOutbox({
      storage: {
        ...storage,
        set: (key, value) => void (isAlive && storage.set(key, value)),
        remove: (key) => isAlive && storage.remove(key),
      },
      attachments: {
        readFile: async (fileName) => new TextEncoder().encode(fileName).buffer,
        removeFile: async () => {},
      },
      getTime: () => Date.now(),
      transport: {
        uploadMedia: ({ body }) => sendRequest(() => ({ id: new TextDecoder().decode(body) })),
        sendMessage: (input) =>
          sendRequest(() => void (stored.has(input.id) || stored.set(input.id, input))),
        fetchMessage: (id) =>
          stored.has(id) ? Promise.resolve() : Promise.reject(createError("not_found")),
      },
    });
    killApp = () => {
      isAlive = false;
      started.setOnline(false);
      pendingRequests.splice(0).forEach((settleRequest) => settleRequest("arrives_late"));
    };
    return started;
  }

  let outbox = startApp();

  function writeMessage(conversationId: string, hasPhoto: boolean): void {
    const id = `message-${written.length}`;
    const attachment = hasPhoto
      ? ({
          fileName: `photo-${id}`,
          mediaType: "image",
          durationSec: null,
          aspectRatio: 1,
        } as const)
      : null;
    outbox.enqueueMessage({ id, conversationId, body: id, attachment, route: APP_ROUTE });
    written.push({ id, conversationId, mediaId: attachment?.fileName ?? null });
  }

  async function runStep(step: Step): Promise<void> {
    const { entries } = outbox.store.getState();
    if (step.type === "write") writeMessage(step.conversationId, step.hasPhoto);
    if (step.type === "settle")
      pendingRequests.splice(step.index % pendingRequests.length, 1)[0]?.(step.fate);
    if (step.type === "connect" || step.type === "disconnect")
      outbox.setOnline(step.type === "connect");
    if (step.type === "deliver_late") lateEffects.pop()?.();
    if (step.type === "restart") {
      killApp();
      outbox = startApp();
    }
    if (step.type === "discard" && entries.length > 0) {
      const { id } = entries[step.index % entries.length]!;
      await outbox.discardEntry(id).then(
        () => discardedIds.add(id),
        () => undefined,
      );
    }
    await vi.advanceTimersByTimeAsync(step.type === "wait" ? 10_000 : 0);
  }

  async function drainOutbox(): Promise<void> {
    await runStep({ type: "connect" });
    for (let round = 0; round < 500 && outbox.store.getState().entries.length > 0; round += 1) {
      outbox.store
        .getState()
        .entries.filter(({ state }) => state === "failed")
        .forEach(({ id }) => outbox.retryEntry(id));
      pendingRequests.forEach((settleRequest) => settleRequest("acknowledged"));
      pendingRequests = [];
      await runStep({ type: "wait" });
    }
    lateEffects.forEach((applyOnServer) => applyOnServer());
  }

  return {
    runStep,
    drainOutbox,
    storage,
    stored,
    listExpected: () => written.filter(({ id }) => !discardedIds.has(id)),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("in any schedule of faults, each kept message arrives once, in order, with its photo", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: "max" }),
      async (steps) => {
        const simulation = createSimulation();
        for (const step of steps) await simulation.runStep(step);
        await simulation.drainOutbox();

        for (const conversationId of CONVERSATION_IDS) {
          const isInConversation = (message: { conversationId: string }) =>
            message.conversationId === conversationId;
          expect([...simulation.stored.values()].filter(isInConversation)).toMatchObject(
            simulation.listExpected().filter(isInConversation),
          );
        }
        expect(simulation.storage.getAllKeys()).toEqual([]);
      },
    ),
    { numRuns: 1500 },
  );
});
