import { parsePhoneInput } from "@longlead/shared/format/phone";
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";

import type { Context } from "../context";
import { bindInvitations, upsertMember } from "../practices/memberQueries";
import type { NetworkProfile } from "../providers/network";
import {
  deleteMemberCredentials,
  extendTokens,
  listMembersToVerify,
  saveRefreshToken,
} from "./queries";

const TOKEN_LIFETIME_DAYS = 14;

export function getTokenExpiry(verifiedAt: Date): Date {
  return addDays(verifiedAt, TOKEN_LIFETIME_DAYS);
}

async function revokeMember({ db, bus }: Context, networkMemberId: string): Promise<void> {
  await deleteMemberCredentials(db, networkMemberId);
  bus.publishMessage({ type: "access_revoked" });
}

/** Stores what the network reported. Returns the member's id, or null if the membership lapsed. */
export async function applyNetworkProfile(
  context: Context,
  profile: NetworkProfile,
): Promise<string | null> {
  if (!profile.activeTier) {
    await revokeMember(context, profile.networkMemberId);
    return null;
  }
  const now = context.clock.getDate();
  const memberId = await upsertMember(context.db, {
    ...profile,
    tier: profile.activeTier,
    mobileE164: parsePhoneInput(profile.verifiedPhone ?? "", ""),
    encryptedRefreshToken:
      profile.refreshToken && context.secrets.encryptText("refresh_token", profile.refreshToken),
    verifiedAt: now,
  });
  await bindInvitations(context.db, memberId);
  await extendTokens(context.db, memberId, now, getTokenExpiry(now));
  return memberId;
}

export async function verifyMemberships(context: Context): Promise<void> {
  const { db, clock, secrets, network, logger } = context;
  for (const { networkMemberId, encryptedRefreshToken } of await listMembersToVerify(
    db,
    subDays(clock.getDate(), 1),
  )) {
    try {
      const profile = await network.exchangeRefreshToken(
        secrets.decryptText("refresh_token", encryptedRefreshToken),
        networkMemberId,
        (token) =>
          saveRefreshToken(db, networkMemberId, secrets.encryptText("refresh_token", token)),
      );
      if (profile) await applyNetworkProfile(context, profile);
      else await revokeMember(context, networkMemberId);
    } catch (error) {
      // An outage signs nobody out; the next hourly run tries again.
      logger.warn({ error }, "membership verification failed");
    }
  }
}
