import type { Receipt } from "@longlead/shared/rules/messageState";
import type { CallOutcome } from "@longlead/shared/schemas/calls";

export const PROVIDER_TIMEOUT_MS = 6000;

export interface ProviderAccount {
  baseUrl: string;
  accountId: string;
  secret: string;
  signingKey: string;
  lineE164: string;
  supportsMms: boolean;
  supportsWhisper: boolean;
}

export interface ProviderText {
  providerId: string;
  isIncoming: boolean;
  from: string;
  to: string;
  body: string;
  mediaCount: number;
  createdAt: Date;
  /** Null for a status that changes nothing. */
  receipt: Receipt | null;
}

export interface CallLeg {
  /** Null while the leg is in progress. */
  outcome: CallOutcome | null;
  durationSec: number;
}

export interface TextMedia {
  url: string;
  contentType: string;
}

export interface ProviderSetup {
  /** Null when the provider cannot list validated caller IDs. */
  validatedNumbers: string[] | null;
  hostedNumbers: { e164: string; canText: boolean }[];
}

/**
 * `not_sent`: throttled, or the connection never opened. `rejected`: the provider declined.
 * After `interrupted` or `timed_out`, the provider may have acted on the request.
 */
type FailureKind = "not_sent" | "rejected" | "interrupted" | "timed_out";

export class TelephonyError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly httpStatus: number | null = null,
    readonly providerCode: number | null = null,
  ) {
    super(
      `Telephony request failed: kind=${kind} httpStatus=${httpStatus} providerCode=${providerCode}`,
    );
    this.name = "TelephonyError";
  }
}

/** Every REST method rejects with a `TelephonyError`. */
export interface Telephony {
  sendText(text: {
    from: string;
    to: string;
    body: string;
    mediaUrl?: string;
    callbackUrl?: string;
  }): Promise<ProviderText>;
  getText(providerId: string): Promise<ProviderText>;
  /** `isComplete` is false when the list was too long to read back to `since`. */
  listTexts(filter: {
    since: Date;
    from?: string;
    to?: string;
  }): Promise<{ texts: ProviderText[]; isComplete: boolean }>;
  listTextMedia(providerId: string): Promise<TextMedia[]>;
  downloadMedia(url: string): Promise<Buffer>;
  /** Returns the provider's call id. */
  createCall(call: {
    from: string;
    to: string;
    answerUrl: string;
    callbackUrl: string;
  }): Promise<string>;
  getCall(providerCallId: string): Promise<CallLeg>;
  listChildCalls(providerCallId: string): Promise<CallLeg[]>;
  /** Resolves also when the call is already over. */
  hangUpCall(providerCallId: string, mayBeRinging: boolean): Promise<void>;
  readSetup(): Promise<ProviderSetup>;
}

export type TelephonyFactory = (account: ProviderAccount) => Telephony;
