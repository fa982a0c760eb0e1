import type { ChangeSet } from "@longlead/shared/schemas/changes";
import sql, { join, type Sql } from "sql-template-tag";

import { selectCalls } from "../calls/queries";
import { selectClients } from "../clients/queries";
import type { QueryScope } from "../context";
import { selectConversations } from "../conversations/queries";
import { selectMessages } from "../messages/queries";
import { selectPractice } from "../practices/queries";
import { selectSessions } from "../sessions/queries";

export async function getRevision({ db, practiceId }: QueryScope): Promise<number> {
  const row = await db.getRow<{ revision: number }>(sql`
    SELECT revision FROM practice_revisions WHERE practice_id = ${practiceId}`);
  return row.revision;
}

export async function lockRevision({ db, practiceId }: QueryScope): Promise<number> {
  const row = await db.getRow<{ revision: number }>(sql`
    SELECT revision FROM practice_revisions WHERE practice_id = ${practiceId} FOR NO KEY UPDATE`);
  return row.revision;
}

/** One statement, so that every table is read from the same snapshot. */
export async function readChanges(
  { db, practiceId }: QueryScope,
  afterRevision: number,
  throughRevision: number,
): Promise<ChangeSet> {
  const inRange = sql`BETWEEN ${afterRevision + 1} AND ${throughRevision}`;
  const selections: Record<keyof ChangeSet, Sql> = {
    practices: sql`${selectPractice(practiceId)} AND practice.revision ${inRange}`,
    clients: sql`${selectClients(practiceId)} AND client.revision ${inRange}`,
    conversations: sql`${selectConversations(practiceId)} AND conversation.revision ${inRange}`,
    messages: sql`${selectMessages(practiceId)} AND message.revision ${inRange} ORDER BY message.created_at`,
    sessions: sql`${selectSessions(practiceId)} AND session.revision ${inRange}`,
    calls: sql`${selectCalls(practiceId)} AND call.revision ${inRange}`,
  };
  const aggregates = Object.entries(selections).map(
    ([kind, selection]) => sql`
      SELECT ${kind}::text AS kind, json_agg(record) AS records FROM (${selection}) record
      HAVING count(*) > 0`,
  );
  const rows = await db.queryRows<{ kind: string; records: unknown[] }>(
    join(aggregates, " UNION ALL "),
  );
  return Object.fromEntries(rows.map(({ kind, records }) => [kind, records]));
}
