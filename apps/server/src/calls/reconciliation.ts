// Callbacks get lost, so every call is polled until it has a final result.
import type { Call } from "@longlead/shared/schemas/calls";
import { differenceInHours, differenceInSeconds } from "date-fns";

import { writePractice } from "../changes/service";
import type { PracticeScope } from "../context";
import type { JobInput } from "../jobs/queue";
import { connectProvider } from "../practices/providerAccounts";
import { type CallLeg, TelephonyError } from "../providers/telephony/types";
import { closeCallLog, estimateResult, MAX_CALL_HOURS, scheduleReconciliation } from "./callLog";
import { type CallResult, findUnsettledCall, getCall } from "./queries";

/** A call that the provider had created would have sent a callback by then. */
const CREATION_TIMEOUT_SECONDS = 40;

/** Returns the dialled legs of a call that is over, or null while it may still be in progress. */
async function fetchEndedLegs(scope: PracticeScope, call: Call): Promise<CallLeg[] | null> {
  const now = scope.clock.getDate();
  if (!call.providerCallId)
    return differenceInSeconds(now, call.createdAt) >= CREATION_TIMEOUT_SECONDS ? [] : null;
  try {
    const { telephony } = await connectProvider(scope);
    if (!(await telephony.getCall(call.providerCallId)).outcome) return null;
    return await telephony.listChildCalls(call.providerCallId).catch(() => []);
  } catch (error) {
    if (!(error instanceof TelephonyError)) throw error;
    return call.outcome || differenceInHours(now, call.createdAt) >= MAX_CALL_HOURS ? [] : null;
  }
}

function deriveResult(call: Call, legs: CallLeg[], now: Date): CallResult {
  // The member can still report how a call from their own phone went.
  if (call.route === "device") return { outcome: "unverified", durationSec: 0, isFinal: false };
  if (!call.providerCallId)
    return { outcome: call.outcome ?? "failed", durationSec: 0, isFinal: true };

  const [longestLeg] = legs.toSorted((first, second) => second.durationSec - first.durationSec);
  const isLegAuthoritative =
    call.direction === "out" ? call.outcome !== "caller_id_refused" : call.connectedAt !== null;
  if (longestLeg?.outcome && isLegAuthoritative) {
    return {
      outcome: call.connectedAt ? "completed" : longestLeg.outcome,
      durationSec: longestLeg.durationSec,
      isFinal: true,
    };
  }
  return { ...estimateResult(call, now), isFinal: true };
}

export async function reconcileCall(
  scope: PracticeScope,
  { callId }: JobInput<"reconcileCall">,
): Promise<void> {
  const call = await findUnsettledCall(scope, callId);
  if (!call) return;
  const legs = await fetchEndedLegs(scope, call);
  await writePractice(scope, async (transaction) => {
    const current = await getCall(transaction, callId);
    if (legs)
      await closeCallLog(transaction, current, deriveResult(current, legs, transaction.now));
    else await scheduleReconciliation(transaction, current);
  });
}
