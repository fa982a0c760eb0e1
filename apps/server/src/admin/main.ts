import { Command } from "commander";

import { addClientCommands } from "./clientCommands";
import { addMemberCommands } from "./memberCommands";
import { addPracticeCommands } from "./practiceCommands";

const program = new Command("admin").description("Set up and inspect Longlead's practices.");
addPracticeCommands(program.command("practice").description("practices and their phone set-up"));
addMemberCommands(program.command("member").description("who belongs to a practice"));
addClientCommands(program.command("clients").description("a practice's client list"));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
