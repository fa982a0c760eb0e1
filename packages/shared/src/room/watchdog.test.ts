import { expect, test } from "vitest";

import { createWatchdog, type LinkSample } from "./watchdog";

/** Samples every 250 ms. Packets arrive whenever `isFlowing` returns true. */
function runWatchdog(
  durationMs: number,
  isFlowing: (time: number) => boolean,
  overrides: Partial<LinkSample> = {},
) {
  const evaluateSample = createWatchdog(0);
  let packetsReceived = 0;
  const decisions = Array.from({ length: durationMs / 250 }, (_, index) => {
    const time = (index + 1) * 250;
    if (isFlowing(time)) packetsReceived += 10;
    return {
      time,
      ...evaluateSample({ packetsReceived, roundTripMs: 0, lossFraction: 0, ...overrides }, time),
    };
  });
  return {
    finalStatus: decisions.at(-1)!.status,
    listTimes: (action: string) =>
      decisions.filter((decision) => decision.action === action).map(({ time }) => time),
  };
}

test("restarts ICE 1.5 s after the last packet, and again every 3 s", () => {
  expect(runWatchdog(9000, (time) => time <= 1000).listTimes("restart_ice")).toEqual([
    2500, 5500, 8500,
  ]);
});

test("probes the socket once, half a second after the last packet", () => {
  expect(runWatchdog(9000, (time) => time <= 1000).listTimes("probe_socket")).toEqual([1500]);
});

test("gives each attempt at a first connection longer than the last", () => {
  expect(runWatchdog(45_000, () => false).listTimes("restart_ice")).toEqual([
    5000, 10_000, 20_000, 40_000,
  ]);
});

test("scales its timeouts by the round trip", () => {
  expect(
    runWatchdog(9000, (time) => time <= 1000, { roundTripMs: 250 }).listTimes("restart_ice"),
  ).toEqual([3500, 7500]);
});

test("asks for one key frame when packets return", () => {
  expect(
    runWatchdog(9000, (time) => time <= 1000 || time >= 6000).listTimes("request_key_frame"),
  ).toEqual([6000]);
});

test("reports failure when nothing connects for 20 s", () => {
  expect(runWatchdog(20_000, () => false).finalStatus).toBe("failed");
});

test("reports a lossy link as weak", () => {
  expect(runWatchdog(1000, () => true, { lossFraction: 0.2 }).finalStatus).toBe("weak");
});
