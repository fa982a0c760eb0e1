import type { Call } from "@longlead/shared/schemas/calls";

import type { Transaction } from "../context";
import type { ProviderAccount } from "../providers/telephony/types";
import type { CallEvent } from "../providers/telephony/wireSchemas";

/** One provider callback about a call that is already logged. */
export interface CallStep {
  transaction: Transaction;
  account: ProviderAccount;
  call: Call;
  event: CallEvent;
  /** The member whose mobile an incoming call's callback is about. */
  memberId: string | undefined;
  dialRound: number;
}

/** Returns the XML that the provider runs next. */
export type CallStepHandler = (step: CallStep) => Promise<string>;
