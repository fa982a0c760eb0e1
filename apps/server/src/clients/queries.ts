import { buildSearchText, buildSortName, parseSearchTerms } from "@longlead/shared/rules/search";
import type { Client, Pet } from "@longlead/shared/schemas/clients";
import type { Page, SearchQuery } from "@longlead/shared/schemas/common";
import sql, { join, type Sql } from "sql-template-tag";

import type { QueryScope, WriteScope } from "../context";
import { queryPage } from "../database/paging";
import { VCPR_JSON } from "./vcprQueries";

export type PetValues = Pick<Pet, "id" | "name" | "species" | "birthDate">;

export interface ClientValues extends Pick<
  Client,
  "id" | "firstName" | "lastName" | "mobileE164" | "email" | "isUnknown"
> {
  pets: PetValues[];
}

const PETS_JSON = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', pet.id, 'clientId', pet.client_id, 'name', pet.name, 'species', pet.species,
    'birthDate', pet.birth_date,
    'vcpr', (
      SELECT ${VCPR_JSON} FROM vcprs vcpr WHERE vcpr.pet_id = pet.id AND vcpr.withdrawn_at IS NULL
      ORDER BY vcpr.confirmed_at DESC LIMIT 1
    )
  ) ORDER BY pet.list_index), '[]')
  FROM pets pet WHERE pet.client_id = client.id AND pet.removed_at IS NULL)`;

export function selectClients(practiceId: string): Sql {
  return sql`
    SELECT client.id, client.revision AS version, client.practice_id AS "practiceId",
      (SELECT id FROM conversations WHERE client_id = client.id) AS "conversationId",
      client.first_name AS "firstName", client.last_name AS "lastName",
      client.mobile_e164 AS "mobileE164", client.email, client.is_unknown AS "isUnknown",
      client.companion_token_hash IS NOT NULL AS "companionLinked",
      (SELECT opt_out_keyword FROM text_consents consent
        WHERE consent.practice_id = client.practice_id AND consent.sender = client.mobile_e164
      ) AS "optOutKeyword",
      ${PETS_JSON} AS pets,
      to_iso(client.created_at) AS "createdAt", to_iso(client.deleted_at) AS "deletedAt"
    FROM clients client WHERE client.practice_id = ${practiceId}`;
}

export function buildSearchCondition(searchQuery: string): Sql {
  const conditions = parseSearchTerms(searchQuery).map(
    (term) => sql`client.search_text LIKE ${`%${term.replace(/[\\%_]/g, "\\$&")}%`}`,
  );
  return join([sql`true`, ...conditions], " AND ");
}

export function getClient({ db, practiceId }: QueryScope, clientId: string): Promise<Client> {
  return db.getRow(
    sql`${selectClients(practiceId)} AND client.id = ${clientId} AND client.deleted_at IS NULL`,
  );
}

/** Also returns a deleted client, whose conversation remains part of the record. */
export function getConversationClient(
  { db, practiceId }: QueryScope,
  conversationId: string,
): Promise<Client> {
  return db.getRow(sql`
    ${selectClients(practiceId)}
    AND client.id = (SELECT client_id FROM conversations WHERE id = ${conversationId})`);
}

export function getPetOwner({ db, practiceId }: QueryScope, petId: string): Promise<Client> {
  return db.getRow(sql`
    ${selectClients(practiceId)} AND client.deleted_at IS NULL
    AND client.id = (SELECT client_id FROM pets WHERE id = ${petId} AND removed_at IS NULL)`);
}

export function listClientsByMobile(
  { db, practiceId }: QueryScope,
  mobiles: string[],
): Promise<Client[]> {
  return db.queryRows(sql`
    ${selectClients(practiceId)} AND client.mobile_e164 = ANY(${mobiles}) AND client.deleted_at IS NULL`);
}

export function listClients(
  { db, practiceId }: QueryScope,
  query: SearchQuery,
): Promise<Page<Client>> {
  return queryPage<Client>(
    db,
    sql`${selectClients(practiceId)} AND client.deleted_at IS NULL
      AND client.mobile_e164 LIKE '+%' AND ${buildSearchCondition(query.q)}`,
    {
      keyColumn: sql`client.sort_name`,
      idColumn: sql`client.id`,
      keyType: "text",
      isDescending: false,
      getKey: buildSortName,
    },
    query,
  );
}

/** Adds the clients that a page's records refer to, so that a list needs one request. */
export async function attachClients<Item extends { clientId: string | null }>(
  { db, practiceId }: QueryScope,
  page: Page<Item>,
): Promise<Page<Item> & { clients: Client[] }> {
  const clientIds = page.items.flatMap((item) => item.clientId ?? []);
  return {
    ...page,
    clients: await db.queryRows(
      sql`${selectClients(practiceId)} AND client.id = ANY(${clientIds})`,
    ),
  };
}

/** Inserts or updates each client, creates its conversation, and makes `pets` its whole pet list. */
export async function saveClients(
  { db, practiceId, now }: WriteScope,
  clients: ClientValues[],
): Promise<void> {
  const clientRows = clients.map((client) => ({
    ...client,
    sortName: buildSortName(client),
    searchText: buildSearchText(client),
  }));
  const petRows = clients.flatMap((client) =>
    client.pets.map((pet, listIndex) => ({ ...pet, clientId: client.id, listIndex })),
  );
  const clientIds = clients.map(({ id }) => id);

  await db.execute(sql`
    INSERT INTO clients (practice_id, created_at, id, first_name, last_name, mobile_e164, email,
      is_unknown, sort_name, search_text)
    SELECT ${practiceId}, ${now}, input.* FROM json_to_recordset(${JSON.stringify(clientRows)}) AS input (
      id uuid, "firstName" text, "lastName" text, "mobileE164" text, email text,
      "isUnknown" boolean, "sortName" text, "searchText" text)
    ON CONFLICT (id, practice_id) DO UPDATE SET first_name = excluded.first_name,
      last_name = excluded.last_name, mobile_e164 = excluded.mobile_e164, email = excluded.email,
      is_unknown = excluded.is_unknown, sort_name = excluded.sort_name,
      search_text = excluded.search_text`);
  await db.execute(sql`
    INSERT INTO conversations (practice_id, client_id)
    SELECT ${practiceId}, unnest(${clientIds}::uuid[]) ON CONFLICT (client_id) DO NOTHING`);
  await db.execute(sql`
    UPDATE pets SET removed_at = ${now}
    WHERE practice_id = ${practiceId} AND client_id = ANY(${clientIds}) AND removed_at IS NULL
      AND id <> ALL(${petRows.map(({ id }) => id)})`);
  await db.execute(sql`
    INSERT INTO pets (practice_id, id, client_id, list_index, name, species, birth_date)
    SELECT ${practiceId}, input.* FROM json_to_recordset(${JSON.stringify(petRows)}) AS input (
      id uuid, "clientId" uuid, "listIndex" integer, name text, species text, "birthDate" date)
    ON CONFLICT (id, practice_id) DO UPDATE SET list_index = excluded.list_index,
      name = excluded.name, species = excluded.species, birth_date = excluded.birth_date`);
}

/** Plans that were cached for small tables slow down as the tables grow; this discards them. */
export async function analyzeClientTables({ db }: QueryScope): Promise<void> {
  await db.execute(sql`ANALYZE clients, pets, conversations`);
}

/** Publishes a client again after a change to a row that its record embeds. */
export async function touchClient({ db, practiceId }: WriteScope, clientId: string): Promise<void> {
  await db.execute(sql`
    UPDATE clients SET revision = claim_revision(practice_id)
    WHERE practice_id = ${practiceId} AND id = ${clientId}`);
}

export async function markClientDeleted(
  { db, practiceId, now }: WriteScope,
  clientId: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE clients SET deleted_at = ${now} WHERE practice_id = ${practiceId} AND id = ${clientId}`);
}

/** An older text that is swept in late does not override a newer one. */
export async function saveTextConsent(
  { db, practiceId }: WriteScope,
  sender: string,
  optOutKeyword: string | null,
  changedAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO text_consents AS consent (practice_id, sender, opt_out_keyword, changed_at)
    VALUES (${practiceId}, ${sender}, ${optOutKeyword}, ${changedAt})
    ON CONFLICT (sender, practice_id) DO UPDATE
    SET opt_out_keyword = excluded.opt_out_keyword, changed_at = excluded.changed_at
    WHERE date_trunc('second', consent.changed_at) <= excluded.changed_at`);
}
