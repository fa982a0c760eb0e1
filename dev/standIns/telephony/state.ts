import { randomBytes } from "node:crypto";
import { EventEmitter } from "node:events";

export interface StandInAccount {
  accountId: string;
  secret: string;
  /** The only numbers that can send texts and receive anything. */
  hostedNumbers: string[];
  /** Further numbers that may be used as a caller ID. */
  validatedNumbers: string[];
  /** Incoming texts go to `${webhookUrl}/message`, and calls to `${webhookUrl}/voice`. */
  webhookUrl: string;
}

export interface MediaPart {
  bytes: Buffer;
  contentType: string;
}

export interface StoredMedia extends MediaPart {
  sid: string;
}

export interface StandInText {
  sid: string;
  /** Null for a text that a member's own phone sent. */
  accountId: string | null;
  direction: "inbound" | "outbound-api";
  from: string;
  to: string;
  body: string;
  media: StoredMedia[];
  status: "queued" | "sent" | "delivered" | "undelivered" | "received";
  errorCode: number | null;
  callbackUrl?: string;
  createdAt: Date;
}

export type LegStatus = "ringing" | "in-progress" | "completed" | "no-answer" | "canceled";

export interface Leg {
  sid: string;
  accountId: string | null;
  parentSid: string | null;
  from: string;
  to: string;
  /** The handset that is on this leg. */
  phone: string;
  status: LegStatus;
  answeredAt: number | null;
  durationSec: number;
  spokenLines: string[];
  prompt: "key" | "recording" | null;
  /** The key that was pressed, or "recorded". */
  input: string | null;
  isVoicemail: boolean;
}

export interface Webhook {
  url: string;
  fields: Record<string, string>;
}

export interface TelephonyFaults {
  /** Consumed one for each request to create a text. */
  sendFaults: ("drop_after_accept" | "server_error" | "throttle" | "receipts_before_answer")[];
  /** The carrier error code with which texts to a number fail. */
  undeliverableNumbers: Map<string, number>;
  /** How many of the next media requests answer 404. */
  mediaNotFoundCount: number;
  /** Can drop, delay or repeat a webhook. Returns the XML for the provider to run. */
  interceptWebhook?: (webhook: Webhook, deliverWebhook: () => Promise<string>) => Promise<string>;
}

export interface TelephonyState {
  baseUrl: string;
  accounts: StandInAccount[];
  texts: StandInText[];
  legs: Leg[];
  media: Map<string, StoredMedia>;
  optOuts: Set<string>;
  /** One promise for each outgoing text whose receipts have not all been sent. */
  pendingDeliveries: Set<Promise<void>>;
  faults: TelephonyFaults;
  legEvents: EventEmitter;
  getDate: () => Date;
}

export function createFaults(): TelephonyFaults {
  return { sendFaults: [], undeliverableNumbers: new Map(), mediaNotFoundCount: 0 };
}

export function createState(getDate: () => Date): TelephonyState {
  return {
    baseUrl: "",
    accounts: [],
    texts: [],
    legs: [],
    media: new Map(),
    optOuts: new Set(),
    pendingDeliveries: new Set(),
    faults: createFaults(),
    legEvents: new EventEmitter().setMaxListeners(0),
    getDate,
  };
}

export function createSid(prefix: string): string {
  return prefix + randomBytes(16).toString("hex");
}

export function storeMedia(state: TelephonyState, part: MediaPart): StoredMedia {
  const media = { ...part, sid: createSid("ME") };
  state.media.set(media.sid, media);
  return media;
}

export function getAccountUrl(state: TelephonyState, account: StandInAccount): string {
  return `${state.baseUrl}/2010-04-01/Accounts/${account.accountId}`;
}

export function getHostingAccount(state: TelephonyState, number: string): StandInAccount {
  const account = state.accounts.find(({ hostedNumbers }) => hostedNumbers.includes(number));
  if (!account) throw new Error(`No provider account hosts ${number}`);
  return account;
}

export class ProviderRefusal extends Error {
  constructor(
    readonly code: number,
    readonly httpStatus = 400,
  ) {
    super(`Provider error ${code}`);
  }
}
