import { createFaults } from "@longlead/dev/standIns/telephony/state";
import { afterAll, afterEach, expect } from "vitest";

import { closeSockets } from "./sockets";
import { type Stack, startStack } from "./stack";

/** Starts one stack for a test file. A test fails if the server logged an unexpected error. */
export async function startSuiteStack(options?: Parameters<typeof startStack>[0]): Promise<Stack> {
  const stack = await startStack(options);
  afterAll(stack.close);
  afterEach(() => {
    closeSockets();
    stack.telephony.state.faults = createFaults();
    stack.network.faults = {};
    expect(stack.logLines.splice(0).filter((line) => line.includes("unexpected error"))).toEqual(
      [],
    );
  });
  return stack;
}
