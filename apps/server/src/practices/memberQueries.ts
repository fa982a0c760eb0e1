import type { Member } from "@longlead/shared/schemas/practices";
import sql from "sql-template-tag";

import type { QueryScope } from "../context";
import type { Database } from "../database/database";

export const MEMBER_COLUMNS = sql`
  member.id, member.network_member_id AS "networkMemberId", member.display_name AS "displayName",
  member.role, member.membership_tier AS "membershipTier", member.mobile_e164 AS "mobileE164",
  member.mobile_confirmed AS "mobileConfirmed", to_iso(member.created_at) AS "createdAt"`;

export interface PracticeMember extends Member {
  takesCalls: boolean | null;
  verifiedEmail: string | null;
  hasLapsed: boolean;
}

/** Exactly one of the two fields is set. */
export interface MemberKey {
  networkMemberId: string | null;
  email: string | null;
}

interface VerifiedMember {
  networkMemberId: string;
  displayName: string;
  tier: Member["membershipTier"];
  verifiedEmail: string | null;
  mobileE164: string | null;
  encryptedRefreshToken: string | null;
  verifiedAt: Date;
}

export function getMember(db: Database, memberId: string): Promise<Member> {
  return db.getRow(sql`SELECT ${MEMBER_COLUMNS} FROM members member WHERE id = ${memberId}`);
}

export function listActiveMembers({ db, practiceId }: QueryScope): Promise<PracticeMember[]> {
  return db.queryRows(sql`
    SELECT ${MEMBER_COLUMNS}, takes_calls AS "takesCalls", verified_email AS "verifiedEmail",
      has_lapsed AS "hasLapsed"
    FROM practice_members JOIN members member ON member.id = member_id
    WHERE practice_id = ${practiceId} AND active
    ORDER BY member.display_name, member.id`);
}

/** The network's mobile is used only until the member or the operator has set one. */
export async function upsertMember(db: Database, member: VerifiedMember): Promise<string> {
  const row = await db.getRow<{ id: string }>(sql`
    INSERT INTO members AS member (network_member_id, display_name, membership_tier, verified_email,
      mobile_e164, mobile_confirmed, encrypted_refresh_token, membership_verified_at, created_at)
    VALUES (${member.networkMemberId}, ${member.displayName}, ${member.tier},
      ${member.verifiedEmail}, ${member.mobileE164}, ${member.mobileE164 !== null},
      ${member.encryptedRefreshToken}, ${member.verifiedAt}, ${member.verifiedAt})
    ON CONFLICT (network_member_id) DO UPDATE SET
      display_name = excluded.display_name,
      membership_tier = excluded.membership_tier,
      verified_email = excluded.verified_email,
      mobile_e164 = coalesce(member.mobile_e164, excluded.mobile_e164),
      mobile_confirmed = member.mobile_confirmed
        OR (member.mobile_e164 IS NULL AND excluded.mobile_confirmed),
      encrypted_refresh_token =
        coalesce(excluded.encrypted_refresh_token, member.encrypted_refresh_token),
      has_lapsed = false,
      membership_verified_at = excluded.membership_verified_at
    RETURNING id`);
  return row.id;
}

export async function setMemberMobile(
  db: Database,
  memberId: string,
  mobileE164: string,
  isConfirmed: boolean,
): Promise<void> {
  await db.execute(sql`
    UPDATE members SET mobile_e164 = ${mobileE164}, mobile_confirmed = ${isConfirmed}
    WHERE id = ${memberId}`);
}

export async function setTakesCalls(
  { db, practiceId }: QueryScope,
  memberId: string,
  takesCalls: boolean,
): Promise<void> {
  await db.execute(sql`
    UPDATE practice_members SET takes_calls = ${takesCalls}
    WHERE practice_id = ${practiceId} AND member_id = ${memberId}`);
}

export function listMemberIdsByKey(db: Database, key: MemberKey): Promise<{ id: string }[]> {
  return db.queryRows(sql`
    SELECT id FROM members
    WHERE network_member_id = ${key.networkMemberId} OR verified_email = ${key.email}`);
}

export async function insertInvitation(
  { db, practiceId }: QueryScope,
  key: MemberKey,
  mobileE164: string | null,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO member_invitations (practice_id, network_member_id, email, mobile_e164)
    VALUES (${practiceId}, ${key.networkMemberId}, ${key.email}, ${mobileE164})`);
}

export function deleteInvitation({ db, practiceId }: QueryScope, key: MemberKey): Promise<number> {
  return db.execute(sql`
    DELETE FROM member_invitations
    WHERE practice_id = ${practiceId}
      AND (network_member_id = ${key.networkMemberId} OR email = ${key.email})`);
}

export function listInvitations({ db, practiceId }: QueryScope): Promise<MemberKey[]> {
  return db.queryRows(sql`
    SELECT network_member_id AS "networkMemberId", email
    FROM member_invitations WHERE practice_id = ${practiceId} ORDER BY 1, 2`);
}

export async function bindInvitations(db: Database, memberId: string): Promise<void> {
  await db.execute(sql`
    WITH bound AS (
      DELETE FROM member_invitations invitation USING members member
      WHERE member.id = ${memberId}
        AND (invitation.network_member_id = member.network_member_id
          OR invitation.email = member.verified_email)
      RETURNING invitation.practice_id, invitation.mobile_e164
    ), mobile AS (
      UPDATE members SET mobile_e164 = bound.mobile_e164, mobile_confirmed = true
      FROM bound WHERE id = ${memberId} AND bound.mobile_e164 IS NOT NULL
    )
    INSERT INTO practice_members (practice_id, member_id)
    SELECT DISTINCT practice_id, ${memberId}::uuid FROM bound
    ON CONFLICT (practice_id, member_id) DO UPDATE SET active = true`);
}

export function deactivateMembers(
  { db, practiceId }: QueryScope,
  memberIds: string[],
): Promise<number> {
  return db.execute(sql`
    UPDATE practice_members SET active = false
    WHERE practice_id = ${practiceId} AND member_id = ANY(${memberIds}) AND active`);
}
