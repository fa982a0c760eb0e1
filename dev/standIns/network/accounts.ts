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
