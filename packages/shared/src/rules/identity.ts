import type { Client } from "../schemas/clients";
import type { Channel, DisplayedIdentity, Identity } from "../schemas/messages";
import type { Member, Practice } from "../schemas/practices";

type TextingSetup = Pick<Practice, "textingNumberE164" | "landlineTexting" | "practiceNumberE164">;
type CallingSetup = Pick<Practice, "callerValidated" | "practiceNumberE164" | "hasProvider">;

export interface TextIdentity {
  sentAs: Identity;
  /** Null when the member's own phone sends the text. */
  fromE164: string | null;
}

export type MessageRoute =
  { channel: "app"; sentAs: null; fromE164: null } | ({ channel: "sms" } & TextIdentity);

export const APP_ROUTE: MessageRoute = { channel: "app", sentAs: null, fromE164: null };

export function resolveTextIdentity(practice: TextingSetup): TextIdentity {
  const landlineNumber = practice.landlineTexting ? practice.practiceNumberE164 : null;
  const fromE164 = practice.textingNumberE164 ?? landlineNumber;
  return { sentAs: fromE164 ? "practice" : "mobile", fromE164 };
}

export function resolveMessageRoute(
  practice: TextingSetup,
  client: Pick<Client, "companionLinked">,
  preferredChannel: Channel,
): MessageRoute {
  if (client.companionLinked && preferredChannel === "app") return APP_ROUTE;
  return { channel: "sms", ...resolveTextIdentity(practice) };
}

/** A field that the sender did not supply is not compared. */
export function matchesDisplayedIdentity(
  actual: TextIdentity,
  displayed: DisplayedIdentity,
): boolean {
  if (displayed.sentAs && displayed.sentAs !== actual.sentAs) return false;
  return !displayed.fromE164 || displayed.fromE164 === actual.fromE164;
}

export interface CallIdentity {
  route: "provider" | "device";
  callerIdShown: Identity;
  callerIdE164: string | null;
}

export function resolveCallIdentity(
  practice: CallingSetup,
  member: Pick<Member, "mobileE164">,
  fromDevice = false,
): CallIdentity {
  if (fromDevice || !practice.hasProvider) {
    return { route: "device", callerIdShown: "mobile", callerIdE164: member.mobileE164 };
  }
  if (practice.callerValidated && practice.practiceNumberE164) {
    return {
      route: "provider",
      callerIdShown: "practice",
      callerIdE164: practice.practiceNumberE164,
    };
  }
  return { route: "provider", callerIdShown: "mobile", callerIdE164: member.mobileE164 };
}

/** False for short codes, alphanumeric senders and withheld senders. */
export function hasPhoneNumber(client: Pick<Client, "mobileE164">): boolean {
  return client.mobileE164.startsWith("+");
}
