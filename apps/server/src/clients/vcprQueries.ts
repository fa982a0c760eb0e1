import type { Vcpr } from "@longlead/shared/schemas/clients";
import sql from "sql-template-tag";

import type { QueryScope, WriteScope } from "../context";

export const VCPR_JSON = sql`json_build_object(
  'id', vcpr.id,
  'petId', vcpr.pet_id,
  'confirmedBy', vcpr.confirmed_by,
  'confirmedByName', (SELECT display_name FROM members WHERE id = vcpr.confirmed_by),
  'confirmedAt', to_iso(vcpr.confirmed_at),
  'note', vcpr.note,
  'withdrawnAt', to_iso(vcpr.withdrawn_at),
  'withdrawnByName', (SELECT display_name FROM members WHERE id = vcpr.withdrawn_by),
  'withdrawalReason', vcpr.withdrawal_reason)`;

/** Newest first. */
export async function listVcprs({ db, practiceId }: QueryScope, petId: string): Promise<Vcpr[]> {
  const rows = await db.queryRows<{ record: Vcpr }>(sql`
    SELECT ${VCPR_JSON} AS record FROM vcprs vcpr
    WHERE practice_id = ${practiceId} AND pet_id = ${petId} ORDER BY confirmed_at DESC`);
  return rows.map((row) => row.record);
}

export async function findActiveVcpr(scope: QueryScope, petId: string): Promise<Vcpr | undefined> {
  return (await listVcprs(scope, petId)).find((vcpr) => !vcpr.withdrawnAt);
}

export async function insertVcpr(
  { db, practiceId, now }: WriteScope,
  petId: string,
  memberId: string,
  note: string,
): Promise<Vcpr> {
  const row = await db.getRow<{ record: Vcpr }>(sql`
    INSERT INTO vcprs AS vcpr (practice_id, pet_id, confirmed_by, confirmed_at, note)
    VALUES (${practiceId}, ${petId}, ${memberId}, ${now}, ${note})
    RETURNING ${VCPR_JSON} AS record`);
  return row.record;
}

export async function withdrawActiveVcprs(
  { db, practiceId, now }: WriteScope,
  petId: string,
  memberId: string,
  reason: string,
): Promise<Vcpr | undefined> {
  const row = await db.findRow<{ record: Vcpr }>(sql`
    WITH vcpr AS (
      UPDATE vcprs SET withdrawn_by = ${memberId}, withdrawn_at = ${now}, withdrawal_reason = ${reason}
      WHERE practice_id = ${practiceId} AND pet_id = ${petId} AND withdrawn_at IS NULL
      RETURNING *
    )
    SELECT ${VCPR_JSON} AS record FROM vcpr ORDER BY confirmed_at DESC LIMIT 1`);
  return row?.record;
}
