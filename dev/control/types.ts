import type { PhoneAction } from "../standIns/telephony/legs";

export const SAMPLE_ATTACHMENTS = ["photo", "voice", "video"] as const;
export type SampleAttachment = (typeof SAMPLE_ATTACHMENTS)[number];

export interface Handset {
  name: string;
  number: string;
  /** The practice line that this client texts and calls; absent for a member's mobile. */
  practiceLine?: string;
}

export interface PhoneText {
  id: string;
  from: string;
  to: string;
  body: string;
  media: { url: string; contentType: string }[];
}

interface PhoneCall {
  id: string;
  phone: string;
  otherParty: string;
  isRinging: boolean;
  spokenLines: string[];
  actions: PhoneAction[];
}

/** What the dev page shows. */
export interface ControlState {
  logins: { name: string; email: string; description: string }[];
  practices: { name: string; description: string }[];
  mails: { to: string; subject: string; text: string }[];
  handsets: Handset[];
  texts: PhoneText[];
  calls: PhoneCall[];
}
