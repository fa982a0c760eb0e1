import type { NetworkAccount } from "../standIns/network/accounts";

export interface SamplePractice {
  name: string;
  description: string;
  /** The number that the provider hosts; omitted for a practice without a provider. */
  lineE164?: string;
  isFullySetUp?: boolean;
}

export const MAPLE_HOLLOW: SamplePractice = {
  name: "Maple Hollow Veterinary",
  description: "Validated caller and a texting number",
  lineE164: "+12025550100",
  isFullySetUp: true,
};
export const STONE_FIELD: SamplePractice = {
  name: "Stonefield Farm Vets",
  description: "Neither, so clients see the member's mobile",
  lineE164: "+12025550101",
};
const NEW_LEAF: SamplePractice = {
  name: "New Leaf Animal Clinic",
  description: "Empty, and no provider",
};
export const SAMPLE_PRACTICES = [MAPLE_HOLLOW, STONE_FIELD, NEW_LEAF];

export interface SampleLogin {
  account: NetworkAccount;
  description: string;
  practices: SamplePractice[];
}

function createAccount(
  sub: string,
  name: string,
  tier: NetworkAccount["membership_tier"],
  mobile?: string,
): NetworkAccount {
  return {
    sub,
    name,
    email: `${sub}@example.org`,
    email_verified: true,
    phone_number: mobile,
    phone_number_verified: true,
    membership_status: "active",
    membership_tier: tier,
  };
}

export const VET: SampleLogin = {
  account: createAccount("okafor", "Dr. Ife Okafor", "full", "+12025550110"),
  description: "Vet who takes calls. Start here.",
  practices: [MAPLE_HOLLOW],
};
export const SUPPORT: SampleLogin = {
  account: createAccount("rivera", "Sam Rivera", "support", "+12025550112"),
  description: "Support staff",
  practices: [MAPLE_HOLLOW],
};
export const FARM_VET: SampleLogin = {
  account: createAccount("haddad", "Dr. Noor Haddad", "full", "+12025550113"),
  description: "Vet in two practices",
  practices: [MAPLE_HOLLOW, STONE_FIELD],
};

export const SAMPLE_LOGINS: SampleLogin[] = [
  VET,
  SUPPORT,
  FARM_VET,
  {
    account: createAccount("brandt", "Dr. Lukas Brandt", "limited"),
    description: "Limited vet with no mobile yet",
    practices: [MAPLE_HOLLOW],
  },
  {
    account: createAccount("moreau", "Dr. Elise Moreau", "full"),
    description: "Vet in an empty practice",
    practices: [NEW_LEAF],
  },
  {
    account: createAccount("tanaka", "Dr. Ren Tanaka", "full"),
    description: "Member with no practice",
    practices: [],
  },
  {
    account: { ...createAccount("pryce", "Dr. Alun Pryce", "full"), membership_status: "lapsed" },
    description: "Lapsed member",
    practices: [],
  },
];
