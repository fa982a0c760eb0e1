import * as z from "zod";

import { downloadProviderMedia } from "./mediaDownload";
import { createRestClient, type RestClient } from "./restClient";
import { type ProviderAccount, type ProviderText, type Telephony, TelephonyError } from "./types";
import {
  callerIdListSchema,
  callListSchema,
  callResourceSchema,
  hostedNumberListSchema,
  mediaListSchema,
  textListSchema,
  textResourceSchema,
} from "./wireSchemas";

const MAX_LIST_PAGES = 200;
const MEMBER_RING_SECONDS = 25;
const CALL_ALREADY_OVER_CODE = 21220;

function buildForm(fields: Record<string, string | undefined>): URLSearchParams {
  return new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
}

async function listTexts(
  requestResource: RestClient,
  { since, from, to }: Parameters<Telephony["listTexts"]>[0],
): ReturnType<Telephony["listTexts"]> {
  const texts: ProviderText[] = [];
  let path = `Messages.json?${buildForm({ To: to, From: from, PageSize: "100" }).toString()}`;
  for (let pageIndex = 0; pageIndex < MAX_LIST_PAGES; pageIndex += 1) {
    const page = await requestResource(textListSchema, path);
    // Some providers ignore the filters. A text without a readable date is kept.
    texts.push(
      ...page.messages.filter(
        (text) =>
          !(text.createdAt < since) && (!from || text.from === from) && (!to || text.to === to),
      ),
    );

    const first = page.messages[0];
    const last = page.messages.at(-1);
    const hasPassedSince =
      first && last && last.createdAt < first.createdAt && last.createdAt < since;
    if (!page.next_page_uri || hasPassedSince) return { texts, isComplete: true };
    path = page.next_page_uri;
  }
  return { texts, isComplete: false };
}

/** Speaks the "2010-04-01" REST dialect at the address that the operator configured. */
export function createRestTelephony(account: ProviderAccount): Telephony {
  const requestResource = createRestClient(account);
  const getCallPath = (providerCallId: string): string =>
    `Calls/${encodeURIComponent(providerCallId)}.json`;

  return {
    sendText: ({ from, to, body, mediaUrl, callbackUrl }) =>
      requestResource(
        textResourceSchema,
        "Messages.json",
        buildForm({
          To: to,
          From: from,
          Body: body,
          MediaUrl: mediaUrl,
          StatusCallback: callbackUrl,
        }),
      ),
    getText: (providerId) =>
      requestResource(textResourceSchema, `Messages/${encodeURIComponent(providerId)}.json`),
    listTexts: (filter) => listTexts(requestResource, filter),
    downloadMedia: (url) => downloadProviderMedia(account, url),
    getCall: (providerCallId) => requestResource(callResourceSchema, getCallPath(providerCallId)),

    async listTextMedia(providerId) {
      const list = await requestResource(
        mediaListSchema,
        `Messages/${encodeURIComponent(providerId)}/Media.json`,
      );
      return list.media_list.map((media) => ({
        url: new URL(media.uri.replace(/\.json$/, ""), account.baseUrl).href,
        contentType: media.content_type,
      }));
    },

    async createCall({ from, to, answerUrl, callbackUrl }) {
      const form = buildForm({
        To: to,
        From: from,
        Url: answerUrl,
        StatusCallback: callbackUrl,
        Timeout: String(MEMBER_RING_SECONDS),
      });
      for (const event of ["initiated", "ringing", "answered", "completed"])
        form.append("StatusCallbackEvent", event);
      return (await requestResource(callResourceSchema, "Calls.json", form)).providerCallId;
    },

    async listChildCalls(providerCallId) {
      const list = await requestResource(
        callListSchema,
        `Calls.json?${buildForm({ ParentCallSid: providerCallId }).toString()}`,
      );
      return list.calls.filter((call) => call.parentCallId === providerCallId);
    },

    async hangUpCall(providerCallId, mayBeRinging) {
      const setStatus = (status: string): Promise<unknown> =>
        requestResource(z.unknown(), getCallPath(providerCallId), buildForm({ Status: status }));
      // `canceled` misses a call that was just answered, so `completed` always follows.
      if (mayBeRinging) await setStatus("canceled").catch(() => undefined);
      try {
        await setStatus("completed");
      } catch (error) {
        if (!(error instanceof TelephonyError && error.providerCode === CALL_ALREADY_OVER_CODE))
          throw error;
      }
    },

    async readSetup() {
      const hosted = await requestResource(
        hostedNumberListSchema,
        "IncomingPhoneNumbers.json?PageSize=1000",
      );
      const validated = await requestResource(
        callerIdListSchema,
        "OutgoingCallerIds.json?PageSize=1000",
      ).catch((error: unknown) => {
        if (error instanceof TelephonyError && error.httpStatus === 404) return null;
        throw error;
      });
      return {
        validatedNumbers:
          validated?.outgoing_caller_ids.map((callerId) => callerId.phone_number) ?? null,
        hostedNumbers: hosted.incoming_phone_numbers.map((number) => ({
          e164: number.phone_number,
          canText: number.capabilities.sms,
        })),
      };
    },
  };
}
