import type { Member } from "@longlead/shared/schemas/practices";
import sql from "sql-template-tag";

import type { QueryScope } from "../context";
import type { Database } from "../database/database";
import { MEMBER_COLUMNS } from "../practices/memberQueries";

interface SignInAttempt {
  state: string;
  attemptHash: string;
  codeVerifier: string;
  returnTo: string;
  expiresAt: Date;
}

export async function insertSignInAttempt(db: Database, attempt: SignInAttempt): Promise<void> {
  await db.execute(sql`
    INSERT INTO sign_in_attempts (state, attempt_hash, code_verifier, return_to, expires_at)
    VALUES (${attempt.state}, ${attempt.attemptHash}, ${attempt.codeVerifier},
      ${attempt.returnTo}, ${attempt.expiresAt})`);
}

export function findReturnTo(
  db: Database,
  state: string,
): Promise<{ returnTo: string } | undefined> {
  return db.findRow(
    sql`SELECT return_to AS "returnTo" FROM sign_in_attempts WHERE state = ${state}`,
  );
}

export function consumeSignInAttempt(
  db: Database,
  state: string,
  attemptHash: string,
  now: Date,
): Promise<{ codeVerifier: string } | undefined> {
  return db.findRow(sql`
    DELETE FROM sign_in_attempts
    WHERE state = ${state} AND attempt_hash = ${attemptHash} AND expires_at > ${now}
    RETURNING code_verifier AS "codeVerifier"`);
}

export async function insertToken(
  db: Database,
  tokenHash: string,
  memberId: string,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO member_tokens (token_hash, member_id, expires_at)
    VALUES (${tokenHash}, ${memberId}, ${expiresAt})`);
}

export async function extendTokens(
  db: Database,
  memberId: string,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    UPDATE member_tokens SET expires_at = ${expiresAt}
    WHERE member_id = ${memberId} AND expires_at > ${now}`);
}

export async function deleteToken(db: Database, tokenHash: string): Promise<void> {
  await db.execute(sql`DELETE FROM member_tokens WHERE token_hash = ${tokenHash}`);
}

export async function deleteMemberCredentials(
  db: Database,
  networkMemberId: string,
): Promise<void> {
  await db.execute(sql`
    WITH member AS (
      UPDATE members SET encrypted_refresh_token = NULL, has_lapsed = true
      WHERE network_member_id = ${networkMemberId} RETURNING id
    )
    DELETE FROM member_tokens USING member WHERE member_id = member.id`);
}

/** A device belongs to whoever registered it last. */
export async function setPushToken(
  db: Database,
  tokenHash: string,
  pushToken: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE member_tokens SET push_token = CASE WHEN token_hash = ${tokenHash} THEN ${pushToken} END
    WHERE token_hash = ${tokenHash} OR push_token = ${pushToken}`);
}

export async function listPushTokens({ db, practiceId }: QueryScope, now: Date): Promise<string[]> {
  const rows = await db.queryRows<{ pushToken: string }>(sql`
    SELECT push_token AS "pushToken" FROM member_tokens JOIN practice_members USING (member_id)
    WHERE practice_id = ${practiceId} AND active AND push_token IS NOT NULL AND expires_at > ${now}`);
  return rows.map((row) => row.pushToken);
}

export function findMemberByToken(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<(Member & { practiceIds: string[] }) | undefined> {
  return db.findRow(sql`
    SELECT ${MEMBER_COLUMNS},
      ARRAY(SELECT practice_id FROM practice_members WHERE member_id = member.id AND active)
        AS "practiceIds"
    FROM member_tokens token JOIN members member ON member.id = token.member_id
    WHERE token.token_hash = ${tokenHash} AND token.expires_at > ${now}`);
}

export function listValidCredentials(
  db: Database,
  tokenHashes: string[],
  now: Date,
): Promise<{ tokenHash: string; practiceId: string }[]> {
  return db.queryRows(sql`
    SELECT token_hash AS "tokenHash", practice_id AS "practiceId"
    FROM member_tokens JOIN practice_members USING (member_id)
    WHERE token_hash = ANY(${tokenHashes}) AND expires_at > ${now} AND active
    UNION ALL
    SELECT companion_token_hash, practice_id FROM clients
    WHERE companion_token_hash = ANY(${tokenHashes})`);
}

export function listMembersToVerify(
  db: Database,
  verifiedBefore: Date,
): Promise<{ networkMemberId: string; encryptedRefreshToken: string }[]> {
  return db.queryRows(sql`
    SELECT network_member_id AS "networkMemberId", encrypted_refresh_token AS "encryptedRefreshToken"
    FROM members
    WHERE encrypted_refresh_token IS NOT NULL AND membership_verified_at <= ${verifiedBefore}`);
}

export async function saveRefreshToken(
  db: Database,
  networkMemberId: string,
  encryptedRefreshToken: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE members SET encrypted_refresh_token = ${encryptedRefreshToken}
    WHERE network_member_id = ${networkMemberId}`);
}
