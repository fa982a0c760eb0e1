import { formatClientName } from "@longlead/shared/format/names";
import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { formatDuration } from "@longlead/shared/format/time";
import type { Call } from "@longlead/shared/schemas/calls";
import type { Client } from "@longlead/shared/schemas/clients";

import type { IconName } from "@/components/ui/Icon";
import { describeShownIdentity } from "@/features/thread/routeLabels";
import { t } from "@/i18n";
import type { Tone } from "@/theme/theme";

export function isMissedIncomingCall(call: Call): boolean {
  return call.direction === "in" && call.status === "missed";
}

export function getCallAppearance(call: Call): { icon: IconName; tone: Tone } {
  if (isMissedIncomingCall(call))
    return { icon: call.voicemail ? "voicemail" : "phone-missed-outline", tone: "danger" };
  return {
    icon: call.direction === "in" ? "phone-incoming-outline" : "phone-outgoing-outline",
    tone: call.status === "failed" ? "caution" : "accent",
  };
}

export function describeRemoteParty(
  call: Call,
  client: Client | undefined,
  country: string,
): string {
  if (client && !client.isUnknown) return formatClientName(client);
  return call.remoteE164 ? formatPhoneNumber(call.remoteE164, country) : t("calls.withheld");
}

export function describeProgress(call: Call): string {
  if (call.outcome === "completed")
    return call.durationSec > 0
      ? t("calls.talked", { duration: formatDuration(call.durationSec) })
      : t("calls.outcome.completed");
  if (call.outcome && call.direction === "in")
    return call.outcome === "unverified" ? t("calls.unverifiedPickup") : t("calls.missed");
  if (call.outcome) return t(`calls.outcome.${call.outcome}`);
  if (call.route === "device") return t("calls.onOwnPhone");
  if (call.connectedAt) return t("calls.connected");
  if (call.direction === "in") return t("calls.ringing");
  return call.dialedAt ? t("calls.callingClient") : t("calls.ringingMember");
}

/** Null when the client's phone never rang, and so showed nothing. */
export function describeCallerId(call: Call, viewerId: string): string | null {
  const hasRungClient =
    call.route === "device"
      ? call.outcome !== "cancelled"
      : call.dialedAt !== null && call.status !== "failed";
  return call.direction === "out" && hasRungClient
    ? describeShownIdentity(call.callerIdShown, call.memberId === viewerId)
    : null;
}

/** One line for the log: who, how it went, and which identity the client saw. */
export function summarizeCall(call: Call, viewerId: string): string {
  const isOwn = call.memberId === viewerId;
  const name = isOwn ? t("common.you") : call.memberName;
  const identity = describeCallerId(call, viewerId);
  const progress = call.outcome || isOwn || !name ? describeProgress(call) : t("calls.inProgress");
  return [
    name && t(`calls.actor.${call.direction}`, { name }),
    progress,
    identity && t("calls.shownAs", { identity }),
  ]
    .filter(Boolean)
    .join(" · ");
}
