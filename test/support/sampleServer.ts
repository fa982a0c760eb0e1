// Runs as a child process, because Jest cannot load the server's ES modules.
import { VET } from "@longlead/dev/samples/people";
import { prepareSamples } from "@longlead/dev/samples/seed";

import { signInStaff } from "./actors";
import { startStack } from "./stack";

const stack = await startStack();
await prepareSamples(stack.context, stack, "America/New_York");
const { signInResult } = await signInStaff(stack, VET.account);
process.send!({ serverUrl: stack.url, signInResult });
process.once("disconnect", () => void stack.close());
