import { setTimeout as delay } from "node:timers/promises";

type Falsy = undefined | null | false;

/** Polls until `readValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  readValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 20_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(10);
  }
  throw new Error(`waitUntil exceeded timeoutMs=${timeoutMs}: ${readValue.toString()}`);
}
