import {
  createSid,
  getAccountUrl,
  getHostingAccount,
  type MediaPart,
  ProviderRefusal,
  type StandInAccount,
  type StandInText,
  storeMedia,
  type TelephonyState,
} from "./state";
import { sendWebhook } from "./webhooks";

const MAX_BODY_LENGTH = 1600;
const MAX_MEDIA_BYTES = 600_000;
const ACCEPTED_MEDIA_TYPES = ["image/jpeg", "audio/mp4", "audio/mpeg"];

export interface PhoneText {
  from: string;
  to: string;
  body: string;
  media?: MediaPart[];
}

function addText(
  state: TelephonyState,
  { media = [], ...text }: PhoneText,
  details: Pick<StandInText, "accountId" | "direction" | "status" | "callbackUrl">,
): StandInText {
  const stored = {
    ...text,
    ...details,
    sid: createSid("SM"),
    media: media.map((part) => storeMedia(state, part)),
    errorCode: null,
    createdAt: state.getDate(),
  };
  state.texts.push(stored);
  return stored;
}

/** Fetches the attachment as a provider does, and returns the error code if it is unusable. */
async function fetchOutgoingMedia(
  state: TelephonyState,
  text: StandInText,
  mediaUrl: string,
): Promise<number | null> {
  const head = await fetch(mediaUrl, { method: "HEAD" });
  const response = await fetch(mediaUrl);
  const media = {
    bytes: Buffer.from(await response.arrayBuffer()),
    contentType: response.headers.get("Content-Type") ?? "",
  };
  if (!head.ok || !ACCEPTED_MEDIA_TYPES.includes(media.contentType)) return 12300;
  if (media.bytes.length > MAX_MEDIA_BYTES) return 11751;
  text.media.push(storeMedia(state, media));
  return null;
}

export function acceptOutgoingText(
  state: TelephonyState,
  account: StandInAccount,
  form: Record<string, string | undefined>,
): StandInText {
  const {
    From: from = "",
    To: to = "",
    Body: body = "",
    MediaUrl: mediaUrl,
    StatusCallback: callbackUrl,
  } = form;
  if (!account.hostedNumbers.includes(from)) throw new ProviderRefusal(21606);
  if (!/^\+\d{8,15}$/.test(to)) throw new ProviderRefusal(21211);
  if (!body && !mediaUrl) throw new ProviderRefusal(21602);
  if (body.length > MAX_BODY_LENGTH) throw new ProviderRefusal(21617);
  if (state.optOuts.has(account.accountId + to)) throw new ProviderRefusal(21610);
  return addText(
    state,
    { from, to, body },
    { accountId: account.accountId, direction: "outbound-api", status: "queued", callbackUrl },
  );
}

export async function deliverOutgoingText(
  state: TelephonyState,
  account: StandInAccount,
  text: StandInText,
  mediaUrl: string | undefined,
): Promise<void> {
  async function reportStatus(status: StandInText["status"]): Promise<void> {
    text.status = status;
    const fields = {
      MessageSid: text.sid,
      MessageStatus: status,
      ...(text.errorCode && { ErrorCode: String(text.errorCode) }),
    };
    if (text.callbackUrl) await sendWebhook(state, account, text.callbackUrl, fields);
  }

  const carrierErrorCode = state.faults.undeliverableNumbers.get(text.to) ?? null;
  const mediaErrorCode = mediaUrl
    ? await fetchOutgoingMedia(state, text, mediaUrl).catch(() => 11200)
    : null;
  await reportStatus("sent");
  text.errorCode = mediaErrorCode ?? carrierErrorCode;
  await reportStatus(text.errorCode ? "undelivered" : "delivered");
}

/** A phone texts a number that the provider hosts. */
export async function sendTextToPractice(
  state: TelephonyState,
  phoneText: PhoneText,
): Promise<StandInText> {
  const account = getHostingAccount(state, phoneText.to);
  const keyword = phoneText.body.trim();
  if (/^(stop|stopall|unsubscribe|cancel|end|quit|revoke|optout)$/i.test(keyword))
    state.optOuts.add(account.accountId + phoneText.from);
  if (/^(start|unstop|yes)$/i.test(keyword))
    state.optOuts.delete(account.accountId + phoneText.from);

  const text = addText(state, phoneText, {
    accountId: account.accountId,
    direction: "inbound",
    status: "received",
  });
  const fields: Record<string, string> = {
    MessageSid: text.sid,
    From: text.from,
    To: text.to,
    Body: text.body,
    NumMedia: String(text.media.length),
  };
  text.media.forEach(({ sid, contentType }, index) => {
    fields[`MediaUrl${index}`] = `${getAccountUrl(state, account)}/Media/${sid}`;
    fields[`MediaContentType${index}`] = contentType;
  });
  await sendWebhook(state, account, `${account.webhookUrl}/message`, fields);
  return text;
}

/** A text between two phones, which no provider account sees. */
export function sendTextBetweenPhones(state: TelephonyState, phoneText: PhoneText): void {
  addText(state, phoneText, { accountId: null, direction: "outbound-api", status: "delivered" });
}
