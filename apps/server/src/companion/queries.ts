import type { Page } from "@longlead/shared/schemas/common";
import type { CompanionMessageQuery } from "@longlead/shared/schemas/companion";
import type { Message } from "@longlead/shared/schemas/messages";
import sql from "sql-template-tag";

import type { ClientCaller, QueryScope, WriteScope } from "../context";
import type { Database } from "../database/database";
import { listMessages, selectMessages } from "../messages/queries";

export function findClientByToken(
  db: Database,
  tokenHash: string,
): Promise<{ id: string; practiceId: string; name: string; conversationId: string } | undefined> {
  return db.findRow(sql`
    SELECT client.id, client.practice_id AS "practiceId", conversation.id AS "conversationId",
      trim(client.first_name || ' ' || client.last_name) AS name
    FROM clients client JOIN conversations conversation ON conversation.client_id = client.id
    WHERE client.companion_token_hash = ${tokenHash}`);
}

export async function insertLinkCode(
  { db, practiceId }: WriteScope,
  clientId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO link_codes (code_hash, practice_id, client_id, expires_at)
    VALUES (${codeHash}, ${practiceId}, ${clientId}, ${expiresAt})`);
}

export function findLinkCode(
  db: Database,
  codeHash: string,
  now: Date,
): Promise<{ practiceId: string; clientId: string } | undefined> {
  return db.findRow(sql`
    SELECT practice_id AS "practiceId", client_id AS "clientId" FROM link_codes
    WHERE code_hash = ${codeHash} AND expires_at > ${now}`);
}

export async function setCompanionToken(
  { db, practiceId }: WriteScope,
  clientId: string,
  tokenHash: string | null,
): Promise<void> {
  await db.execute(sql`
    WITH voided_codes AS (
      DELETE FROM link_codes WHERE practice_id = ${practiceId} AND client_id = ${clientId}
    )
    UPDATE clients SET companion_token_hash = ${tokenHash}
    WHERE practice_id = ${practiceId} AND id = ${clientId}`);
}

export function listAppMessages(
  scope: QueryScope,
  client: ClientCaller,
  query: CompanionMessageQuery,
): Promise<Page<Message>> {
  return listMessages(
    scope,
    client.conversationId,
    query,
    sql`AND message.channel = 'app' AND message.created_revision > ${query.afterVersion}`,
  );
}

export function getAppMessage(
  { db, practiceId }: QueryScope,
  client: ClientCaller,
  key: { id: string } | { mediaId: string },
): Promise<Message> {
  return db.getRow(sql`
    ${selectMessages(practiceId)}
    AND message.conversation_id = ${client.conversationId} AND message.channel = 'app'
    AND ${"id" in key ? sql`message.id = ${key.id}` : sql`message.media_id = ${key.mediaId}`}`);
}

/** Changes whenever the client has a new app message or a changed session. */
export function getVisibleRevision(
  { db, practiceId }: QueryScope,
  client: ClientCaller,
): Promise<{ revision: number }> {
  return db.getRow(sql`
    SELECT greatest(
      0,
      (SELECT created_revision FROM messages
        WHERE practice_id = ${practiceId} AND conversation_id = ${client.conversationId}
          AND channel = 'app'
        ORDER BY created_at DESC LIMIT 1),
      (SELECT max(revision) FROM video_sessions
        WHERE practice_id = ${practiceId} AND client_id = ${client.id})
    ) AS revision`);
}
