import { type Command, Option } from "commander";
import * as z from "zod";

import { listActiveMembers, listInvitations, type MemberKey } from "../practices/memberQueries";
import { addMember, type OperatorScope, removeMember } from "../practices/setup";
import { parsePhoneOption, runWithPractice } from "./connection";

interface MemberOptions {
  networkId?: string;
  email?: string;
  mobile?: string;
}

function parseMemberKey({ networkId, email }: MemberOptions): MemberKey {
  if (networkId) return { networkMemberId: networkId, email: null };
  if (!email) throw new Error("Pass --network-id or --email");
  const address = z.email().safeParse(email.trim().toLowerCase()).data;
  if (!address) throw new Error(`--email "${email}" is not an e-mail address`);
  return { networkMemberId: null, email: address };
}

function addKeyOptions(command: Command): Command {
  return command
    .addOption(
      new Option("--network-id <sub>", "the member's id in the network").conflicts("email"),
    )
    .option("--email <address>", "an address that the network has verified");
}

async function printMembers(scope: OperatorScope): Promise<void> {
  for (const member of await listActiveMembers(scope)) {
    const status = member.hasLapsed ? "membership lapsed" : member.role;
    console.log(
      [
        member.networkMemberId,
        member.displayName,
        status,
        member.verifiedEmail,
        member.mobileE164,
      ].join("\t"),
    );
  }
  for (const { networkMemberId, email } of await listInvitations(scope))
    console.log(`${networkMemberId ?? email}\tnot signed in yet`);
}

export function addMemberCommands(command: Command): void {
  addKeyOptions(command.command("add <practice-id>"))
    .description("add a member, also before their first sign-in")
    .option("--mobile <e164>", "set the member's mobile without a texted code")
    .action((id: string, options: MemberOptions) =>
      runWithPractice(id, async (scope, practice) => {
        await addMember(
          scope,
          parseMemberKey(options),
          options.mobile ? parsePhoneOption("--mobile", options.mobile, practice) : null,
        );
        console.log(`Added to ${practice.name}.`);
      }),
    );

  addKeyOptions(command.command("remove <practice-id>"))
    .description("end a member's access at once")
    .action((id: string, options: MemberOptions) =>
      runWithPractice(id, async (scope, practice) => {
        await removeMember(scope, parseMemberKey(options));
        console.log(`Removed from ${practice.name}.`);
      }),
    );

  command
    .command("list <practice-id>")
    .description("list members and pending invitations")
    .action((id: string) => runWithPractice(id, printMembers));
}
