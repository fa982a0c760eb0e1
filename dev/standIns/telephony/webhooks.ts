import { createHmac } from "node:crypto";

import type { StandInAccount, TelephonyState, Webhook } from "./state";

const WEBHOOK_TIMEOUT_MS = 15_000;

/** Written apart from the server's check, so that a mistake in either one shows. */
export function signWebhook(secret: string, { url, fields }: Webhook): string {
  const signedText = Object.keys(fields)
    .sort()
    .reduce((text, name) => text + name + fields[name], url);
  return createHmac("sha1", secret).update(signedText).digest("base64");
}

export function postWebhook(
  secret: string,
  webhook: Webhook,
  targetUrl = webhook.url,
): Promise<Response> {
  return fetch(targetUrl, {
    method: "POST",
    body: new URLSearchParams(webhook.fields),
    headers: { "X-Twilio-Signature": signWebhook(secret, webhook) },
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
}

/** Returns the response's XML, or an empty string on failure. Like a real provider, it never retries. */
export function sendWebhook(
  state: TelephonyState,
  account: StandInAccount,
  url: string,
  fields: Record<string, string>,
): Promise<string> {
  const webhook = { url, fields: { AccountSid: account.accountId, ...fields } };
  const deliverWebhook = (): Promise<string> =>
    postWebhook(account.secret, webhook)
      .then((response) => (response.ok ? response.text() : ""))
      .catch(() => "");
  return state.faults.interceptWebhook?.(webhook, deliverWebhook) ?? deliverWebhook();
}
