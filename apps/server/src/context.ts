import type { Member } from "@longlead/shared/schemas/practices";
import type { Logger } from "pino";

import type { Database } from "./database/database";
import type { Mailer } from "./providers/mail";
import type { ProfessionalNetwork } from "./providers/network";
import type { PushSender } from "./providers/push";
import type { TelephonyFactory } from "./providers/telephony/types";
import type { Bus } from "./realtime/bus";
import type { RateLimiter } from "./security/rateLimiter";
import type { Secrets } from "./security/secrets";
import type { Settings } from "./settings";

export interface Clock {
  getDate(): Date;
}

export const systemClock: Clock = { getDate: () => new Date() };

/** The outside services that an entry point passes to the server. */
export interface Services {
  clock: Clock;
  logger: Logger;
  network: ProfessionalNetwork;
  createTelephony: TelephonyFactory;
  mailer?: Mailer;
  push?: PushSender;
}

export interface Context extends Services {
  settings: Settings;
  db: Database;
  bus: Bus;
  secrets: Secrets;
  rateLimiter: RateLimiter;
  /** When this server last gained its database connection. */
  availability: { since: Date };
}

/** What a query needs. Every practice-owned row is read and written through a `practiceId`. */
export interface QueryScope {
  db: Database;
  practiceId: string;
}

export interface WriteScope extends QueryScope {
  now: Date;
}

export type PracticeScope = Context & QueryScope;

/** A scope inside `writePractice`: `db` is a transaction that holds the practice's write lock. */
export type Transaction = PracticeScope & WriteScope;

export interface MemberCaller {
  type: "member";
  id: string;
  name: string;
  tokenHash: string;
  member: Member;
}

export interface ClientCaller {
  type: "client";
  id: string;
  name: string;
  tokenHash: string;
  conversationId: string;
}

export type Caller = MemberCaller | ClientCaller;
