// Installs and builds the committed code in a clone from which dev/ and test/ are deleted.
import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { chromium, expect, test } from "@playwright/test";

import { expectText, signIn } from "../journeys/support/steps";
import { createNetworkAccount } from "../support/actors";
import { getLaunchOptions } from "../support/browser";
import { openPage } from "../support/consultPages";
import { startServerProcess } from "../support/serverProcess";
import { startStack } from "../support/stack";

const CHECKOUT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

let cloneDirectory: string;

function runNpm(commandLine: string, environment = {}): string {
  return execFileSync("npm", commandLine.split(" "), {
    cwd: cloneDirectory,
    env: { ...process.env, ...environment },
    encoding: "utf8",
  }).trim();
}

test.describe.configure({ mode: "serial" });

test.beforeAll(() => {
  cloneDirectory = mkdtempSync(join(tmpdir(), "longlead-release-"));
  execFileSync("git", ["clone", "--quiet", CHECKOUT_DIRECTORY, cloneDirectory]);
  for (const name of ["dev", "test"]) rmSync(join(cloneDirectory, name), { recursive: true });
  runNpm("ci");
  runNpm("run build");
});

test.afterAll(() => rmSync(cloneDirectory, { recursive: true }));

test("an operator sets up a practice, and its vet signs in", async () => {
  const stack = await startStack({ hasServer: false });
  const { environment } = stack;
  const server = await startServerProcess(environment, {
    port: Number(environment.PORT),
    nodeArguments: [join(cloneDirectory, "apps/server/dist/main.js")],
  });
  const { email } = createNetworkAccount(stack);
  const practiceId = runNpm(
    "run -s admin -- practice add --name Oakfield --timezone UTC",
    environment,
  )
    .split("\n")
    .at(-1);
  runNpm(`run -s admin -- member add ${practiceId} --email ${email}`, environment);

  const browser = await chromium.launch(getLaunchOptions());
  const page = await openPage(browser, stack.url);
  await signIn(page, stack, email);

  await expectText(page, "No conversations yet");
  await expectText(await openPage(browser, `${stack.url}/companion/`), "Link to my practice");
  await browser.close();
  await server.stopProcess();
  await stack.close();
});

for (const app of ["server", "companion", "mobile"]) {
  test(`the ${app} build holds nothing from dev/, being identical without it`, () => {
    const directories = [CHECKOUT_DIRECTORY, cloneDirectory].map((root) =>
      join(root, "apps", app, "dist"),
    );

    expect(spawnSync("diff", ["-rq", ...directories], { encoding: "utf8" })).toMatchObject({
      stdout: "",
      status: 0,
    });
  });
}
