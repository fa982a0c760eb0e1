import type { Practice } from "@longlead/shared/schemas/practices";
import sql, { type Sql } from "sql-template-tag";

import type { QueryScope } from "../context";
import type { Database } from "../database/database";
import type { OpeningHours } from "./openingHours";

const SELECT_PRACTICES = sql`
  SELECT practice.id, practice.revision AS version, practice.name, practice.timezone,
    practice.country, practice.practice_number_e164 AS "practiceNumberE164",
    practice.caller_validated AS "callerValidated",
    practice.texting_number_e164 AS "textingNumberE164",
    practice.landline_texting AS "landlineTexting",
    account.practice_id IS NOT NULL AS "hasProvider",
    coalesce(account.supports_mms, false) AS "supportsMms"
  FROM practices practice LEFT JOIN provider_accounts account ON account.practice_id = practice.id`;

/** Settings that only the server reads. */
export interface PracticePolicy {
  allowedCountries: string[];
  openingHours: OpeningHours | null;
  emergencyMessage: string | null;
}

export function selectPractice(practiceId: string): Sql {
  return sql`${SELECT_PRACTICES} WHERE practice.id = ${practiceId}`;
}

export function getPractice({ db, practiceId }: QueryScope): Promise<Practice> {
  return db.getRow(selectPractice(practiceId));
}

export function listPractices(db: Database): Promise<Practice[]> {
  return db.queryRows(sql`${SELECT_PRACTICES} ORDER BY practice.name`);
}

export function listMemberPractices(db: Database, memberId: string): Promise<Practice[]> {
  return db.queryRows(sql`
    ${SELECT_PRACTICES} JOIN practice_members membership ON membership.practice_id = practice.id
    WHERE membership.member_id = ${memberId} AND membership.active
    ORDER BY practice.name`);
}

export function getPracticePolicy({ db, practiceId }: QueryScope): Promise<PracticePolicy> {
  return db.getRow(sql`
    SELECT allowed_countries AS "allowedCountries", opening_hours AS "openingHours",
      emergency_message AS "emergencyMessage"
    FROM practices WHERE id = ${practiceId}`);
}

export async function insertPractice(
  db: Database,
  { name, timezone, country }: Pick<Practice, "name" | "timezone" | "country">,
): Promise<string> {
  const row = await db.getRow<{ id: string }>(sql`
    WITH practice AS (
      INSERT INTO practices (name, timezone, country, allowed_countries)
      VALUES (${name}, ${timezone}, ${country}, ${[country]}) RETURNING id
    )
    INSERT INTO practice_revisions (practice_id) SELECT id FROM practice RETURNING practice_id AS id`);
  return row.id;
}

export async function updatePractice(
  { db, practiceId }: QueryScope,
  practice: Practice & PracticePolicy,
): Promise<void> {
  await db.execute(sql`
    UPDATE practices SET
      name = ${practice.name},
      timezone = ${practice.timezone},
      practice_number_e164 = ${practice.practiceNumberE164},
      caller_validated = ${practice.callerValidated},
      texting_number_e164 = ${practice.textingNumberE164},
      landline_texting = ${practice.landlineTexting},
      allowed_countries = ${practice.allowedCountries},
      opening_hours = ${practice.openingHours && JSON.stringify(practice.openingHours)},
      emergency_message = ${practice.emergencyMessage},
      revision = claim_revision(id)
    WHERE id = ${practiceId}`);
}
