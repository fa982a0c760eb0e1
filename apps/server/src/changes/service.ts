import type { ChangesPage } from "@longlead/shared/schemas/changes";

import type { Clock, QueryScope, WriteScope } from "../context";
import type { Bus, BusMessage } from "../realtime/bus";
import { getRevision, lockRevision, readChanges } from "./queries";

const REVISIONS_PER_PAGE = 100;

/**
 * Runs `work` in a transaction that holds the practice's write lock, so the writers of one
 * practice never interleave. After the commit, it publishes every record that `work` changed.
 */
export async function writePractice<Scope extends QueryScope & { clock: Clock; bus: Bus }, Result>(
  scope: Scope,
  work: (transaction: Scope & WriteScope) => Promise<Result>,
): Promise<Result> {
  const deferredMessages: BusMessage[] = [];
  const bus: Bus = { publishMessage: (message) => deferredMessages.push(message) };

  const result = await scope.db.runTransaction(async (db) => {
    const revision = await lockRevision({ ...scope, db });
    const transaction = { ...scope, db, bus, now: scope.clock.getDate() };
    const workResult = await work(transaction);
    const changes = await readChanges(transaction, revision, revision + 1);
    if (Object.keys(changes).length > 0)
      bus.publishMessage({ type: "changes", practiceId: scope.practiceId, changes });
    return workResult;
  });

  for (const message of deferredMessages) scope.bus.publishMessage(message);
  return result;
}

export async function listChanges(scope: QueryScope, afterRevision: number): Promise<ChangesPage> {
  const currentRevision = await getRevision(scope);
  const revision = Math.min(currentRevision, afterRevision + REVISIONS_PER_PAGE);
  return {
    changes: await readChanges(scope, afterRevision, revision),
    revision,
    hasMore: revision < currentRevision,
  };
}
