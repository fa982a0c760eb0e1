import type { Species } from "@longlead/shared/schemas/clients";

import { FARM_VET, type SampleLogin, SUPPORT, VET } from "./people";

/** `by` is omitted for the client. Times are minutes before the first start. */
export type SampleEvent = { minutesAgo: number } & (
  | {
      kind: "message";
      by?: SampleLogin;
      channel: "app" | "sms";
      body?: string;
      media?: "photo" | "voice";
    }
  | { kind: "call"; by?: SampleLogin; durationSec: number }
  | { kind: "consult"; by: SampleLogin; notes: string }
  | { kind: "booking"; by: SampleLogin; startsInMinutes: number }
);

export interface SampleClient {
  firstName: string;
  lastName: string;
  mobileE164: string;
  email?: string;
  isLinked?: boolean;
  pets: { name: string; species: Species; ageInMonths: number; confirmedDaysAgo?: number }[];
  events: SampleEvent[];
}

const DAY = 24 * 60;

export const MAPLE_HOLLOW_CLIENTS: SampleClient[] = [
  {
    firstName: "Dana",
    lastName: "Whitlock",
    mobileE164: "+12025550143",
    email: "dana@example.com",
    isLinked: true,
    pets: [
      { name: "Biscuit", species: "dog", ageInMonths: 76, confirmedDaysAgo: 57 },
      { name: "Miso", species: "cat", ageInMonths: 7 },
    ],
    events: [
      {
        minutesAgo: 9 * DAY,
        kind: "consult",
        by: VET,
        notes: "Incision dry, appetite back to normal.",
      },
      {
        minutesAgo: 48,
        kind: "message",
        channel: "sms",
        body: "Biscuit keeps licking the stitches. Is that normal?",
      },
      { minutesAgo: 42, kind: "call", by: SUPPORT, durationSec: 192 },
      { minutesAgo: 38, kind: "booking", by: VET, startsInMinutes: 120 },
      { minutesAgo: 9, kind: "message", channel: "app", media: "photo" },
      {
        minutesAgo: 5,
        kind: "message",
        by: VET,
        channel: "app",
        body: "That looks calm. Keep the cone on, and we will check the incision on video.",
      },
    ],
  },
  {
    firstName: "Unknown",
    lastName: "",
    mobileE164: "+12025550177",
    pets: [],
    events: [
      {
        minutesAgo: 15,
        kind: "message",
        channel: "sms",
        body: "Hello, are you taking new patients?",
      },
      {
        minutesAgo: 14,
        kind: "message",
        channel: "sms",
        body: "My dog ate some grapes an hour ago",
      },
    ],
  },
  {
    firstName: "Tomás",
    lastName: "Ferreira",
    mobileE164: "+12025550151",
    pets: [{ name: "Clover", species: "rabbit", ageInMonths: 30, confirmedDaysAgo: 410 }],
    events: [
      {
        minutesAgo: 42,
        kind: "message",
        channel: "sms",
        body: "She has not touched her hay since last night.",
      },
      { minutesAgo: 41, kind: "message", channel: "sms", media: "voice" },
    ],
  },
  {
    firstName: "Priya",
    lastName: "Raman",
    mobileE164: "+12025550162",
    email: "priya@example.com",
    pets: [{ name: "Juniper", species: "cat", ageInMonths: 130, confirmedDaysAgo: 120 }],
    events: [
      { minutesAgo: DAY, kind: "booking", by: FARM_VET, startsInMinutes: 3 * DAY },
      { minutesAgo: 59, kind: "call", durationSec: 0 },
    ],
  },
  {
    firstName: "Owen",
    lastName: "Achebe",
    mobileE164: "+12025550168",
    pets: [{ name: "Kiwi", species: "bird", ageInMonths: 40 }],
    events: [
      {
        minutesAgo: 2 * DAY + 30,
        kind: "message",
        channel: "sms",
        body: "Could we get more of Kiwi's drops?",
      },
      {
        minutesAgo: 2 * DAY,
        kind: "message",
        by: VET,
        channel: "sms",
        body: "The refill is ready at the desk.",
      },
    ],
  },
  {
    firstName: "Mara",
    lastName: "Lindqvist",
    mobileE164: "+12025550184",
    pets: [{ name: "Tank", species: "reptile", ageInMonths: 220 }],
    events: [],
  },
];

export const STONE_FIELD_CLIENTS: SampleClient[] = [
  {
    firstName: "Gwen",
    lastName: "Hallett",
    mobileE164: "+12025550191",
    pets: [{ name: "Bracken", species: "horse", ageInMonths: 110, confirmedDaysAgo: 30 }],
    events: [
      {
        minutesAgo: DAY,
        kind: "message",
        by: FARM_VET,
        channel: "sms",
        body: "I can look at Bracken's hoof on Thursday.",
      },
    ],
  },
];
