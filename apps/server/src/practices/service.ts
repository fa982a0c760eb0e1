import { colleagueSchema, type Membership } from "@longlead/shared/schemas/practices";

import type { PracticeScope } from "../context";
import { getMember, listActiveMembers } from "./memberQueries";
import { getPractice } from "./queries";

export async function getMembership(scope: PracticeScope, memberId: string): Promise<Membership> {
  const [member, practice, members] = await Promise.all([
    getMember(scope.db, memberId),
    getPractice(scope),
    listActiveMembers(scope),
  ]);
  return {
    member,
    practice,
    colleagues: members
      .filter((colleague) => !colleague.hasLapsed)
      .map((colleague) => colleagueSchema.parse(colleague)),
    takesCalls: members.find(({ id }) => id === memberId)?.takesCalls ?? null,
  };
}

/** Publishes a change made by the admin command, which runs without sockets of its own. */
export async function announcePractice(scope: PracticeScope): Promise<void> {
  scope.bus.publishMessage({ type: "access_revoked" });
  scope.bus.publishMessage({
    type: "changes",
    practiceId: scope.practiceId,
    changes: { practices: [await getPractice(scope)] },
  });
}
