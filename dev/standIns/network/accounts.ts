import type { NetworkProfile } from "@longlead/server/providers/network";

export interface NetworkAccount {
  sub: string;
  name: string;
  email: string;
  email_verified: boolean;
  phone_number?: string;
  phone_number_verified?: boolean;
  membership_status: "active" | "lapsed";
  membership_tier: "full" | "limited" | "support";
}

/** What the server's adapter would report for this account, for skipping the sign-in pages. */
export function toNetworkProfile(account: NetworkAccount): NetworkProfile {
  return {
    networkMemberId: account.sub,
    displayName: account.name,
    verifiedEmail: account.email,
    verifiedPhone: account.phone_number ?? null,
    activeTier: account.membership_tier,
    refreshToken: null,
  };
}
