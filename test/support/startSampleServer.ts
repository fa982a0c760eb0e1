import { fork } from "node:child_process";
import { once } from "node:events";

import type { SignInResult } from "@longlead/shared/schemas/auth";

export async function startSampleServer() {
  const child = fork(require.resolve("./sampleServer"), { execArgv: ["--import", "tsx"] });
  const [details] = await once(child, "message");
  return {
    ...(details as { serverUrl: string; signInResult: SignInResult }),
    async close() {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
