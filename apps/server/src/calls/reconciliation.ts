// Callbacks get lost, so every call is polled until it has a final result.
import type { Call } from "@longlead/shared/schemas/calls";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInSeconds } from "date-fns/differenceInSeconds";

import { writePractice } from "../changes/service";
import type { PracticeScope } from "../context";
import type { JobInput } from "../jobs/queue";
import { connectProvider } from "../practices/providerAccounts";
import { type CallLeg, TelephonyError } from "../providers/telephony/types";
import { closeCallLog, estimateResult, MAX_CALL_HOURS, scheduleReconciliation } from "./callLog";
import { type CallResult, findUnsettledCall, getCall } from "./queries";

/** A call that the provider had created would have sent a callback by then. */
const CREATION_TIMEOUT_SECONDS = 40;

interface EndedCall {
  dialedLegs: CallLeg[];
  /** The first leg's duration, which no dialled leg can exceed. */
  maxDurationSec: number;
}

const WITHOUT_DETAILS: EndedCall = { dialedLegs: [], maxDurationSec: Infinity };

/** Returns null while the call may still be in progress. */
async function fetchEndedCall(scope: PracticeScope, call: Call): Promise<EndedCall | null> {
  const now = scope.clock.getDate();
  if (!call.providerCallId)
    return differenceInSeconds(now, call.createdAt) >= CREATION_TIMEOUT_SECONDS
      ? WITHOUT_DETAILS
      : null;
  try {
    const { telephony } = await connectProvider(scope);
    const firstLeg = await telephony.getCall(call.providerCallId);
    if (!firstLeg.outcome) return null;
    const dialedLegs = await telephony
      .listChildCalls(call.providerCallId)
      .catch((error: unknown) => {
        if (error instanceof TelephonyError && error.kind === "rejected") return [];
        throw error;
      });
    return { dialedLegs, maxDurationSec: firstLeg.durationSec };
  } catch (error) {
    if (!(error instanceof TelephonyError)) throw error;
    return call.outcome || differenceInHours(now, call.createdAt) >= MAX_CALL_HOURS
      ? WITHOUT_DETAILS
      : null;
  }
}

function deriveResult(
  call: Call,
  { dialedLegs, maxDurationSec }: EndedCall,
  now: Date,
): CallResult {
  // The member can still report how a call from their own phone went.
  if (call.route === "device") return { outcome: "unverified", durationSec: 0, isFinal: false };
  if (!call.providerCallId)
    return { outcome: call.outcome ?? "failed", durationSec: 0, isFinal: true };

  const [longestLeg] = dialedLegs.toSorted(
    (first, second) => second.durationSec - first.durationSec,
  );
  const isLegAuthoritative =
    call.direction === "out" ? call.outcome !== "caller_id_refused" : call.connectedAt !== null;
  if (longestLeg?.outcome && isLegAuthoritative) {
    return {
      outcome: call.connectedAt ? "completed" : longestLeg.outcome,
      durationSec: longestLeg.durationSec,
      isFinal: true,
    };
  }
  const { outcome, durationSec } = estimateResult(call, now);
  return { outcome, durationSec: Math.min(durationSec, maxDurationSec), isFinal: true };
}

export async function reconcileCall(
  scope: PracticeScope,
  { callId }: JobInput<"reconcileCall">,
): Promise<void> {
  const call = await findUnsettledCall(scope, callId);
  if (!call) return;
  const endedCall = await fetchEndedCall(scope, call);
  await writePractice(scope, async (transaction) => {
    const current = await getCall(transaction, callId);
    if (endedCall)
      await closeCallLog(transaction, current, deriveResult(current, endedCall, transaction.now));
    else await scheduleReconciliation(transaction, current);
  });
}
