import sql from "sql-template-tag";

import type { Database } from "../database/database";

interface MobileConfirmation {
  mobileE164: string;
  codeHash: string;
}

export async function saveMobileConfirmation(
  db: Database,
  memberId: string,
  { mobileE164, codeHash }: MobileConfirmation,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO mobile_confirmations (member_id, mobile_e164, code_hash, expires_at)
    VALUES (${memberId}, ${mobileE164}, ${codeHash}, ${expiresAt})
    ON CONFLICT (member_id) DO UPDATE SET mobile_e164 = excluded.mobile_e164,
      code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts the attempt atomically, so that parallel guesses cannot exceed `maxAttempts`. */
export function consumeConfirmationAttempt(
  db: Database,
  memberId: string,
  maxAttempts: number,
  now: Date,
): Promise<MobileConfirmation | undefined> {
  return db.findRow(sql`
    UPDATE mobile_confirmations SET attempt_count = attempt_count + 1
    WHERE member_id = ${memberId} AND attempt_count < ${maxAttempts} AND expires_at > ${now}
    RETURNING mobile_e164 AS "mobileE164", code_hash AS "codeHash"`);
}

export async function deleteMobileConfirmation(db: Database, memberId: string): Promise<void> {
  await db.execute(sql`DELETE FROM mobile_confirmations WHERE member_id = ${memberId}`);
}
