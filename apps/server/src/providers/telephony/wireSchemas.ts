// Providers omit fields and send numbers as strings, so only the ids are strictly required.
import { removeUnstorableCharacters } from "@longlead/shared/schemas/common";
import * as z from "zod";

import { toCallOutcome, toReceipt } from "./statuses";
import type { CallLeg, ProviderText, TextMedia } from "./types";

const MAX_MEDIA_PARTS = 50;

const sidSchema = z.string().overwrite(removeUnstorableCharacters).min(1).max(200);
const textSchema = z.string().overwrite(removeUnstorableCharacters).catch("");
const countSchema = z.coerce.number().int().min(0).max(1e7).catch(0);

export const textResourceSchema = z
  .object({
    sid: sidSchema,
    status: textSchema,
    direction: textSchema,
    from: textSchema,
    to: textSchema,
    body: textSchema,
    num_media: countSchema,
    error_code: countSchema,
    date_created: textSchema,
    date_sent: textSchema,
  })
  .transform((text): ProviderText => ({
    providerId: text.sid,
    isIncoming: text.direction === "inbound",
    from: text.from,
    to: text.to,
    body: text.body,
    mediaCount: text.num_media,
    createdAt: new Date(text.date_created || text.date_sent),
    receipt: toReceipt(text.status, text.error_code),
  }));

export const textListSchema = z.object({
  messages: z.array(textResourceSchema),
  next_page_uri: textSchema,
});

export const mediaListSchema = z.object({
  media_list: z.array(z.object({ uri: z.string(), content_type: textSchema })),
});

export const callResourceSchema = z
  .object({
    sid: sidSchema,
    parent_call_sid: textSchema,
    status: textSchema,
    duration: countSchema,
  })
  .transform((call) => ({
    providerCallId: call.sid,
    parentCallId: call.parent_call_sid,
    outcome: toCallOutcome(call.status, null),
    durationSec: call.duration,
  }));

export const callListSchema = z.object({ calls: z.array(callResourceSchema) });

export const callerIdListSchema = z.object({
  outgoing_caller_ids: z.array(z.object({ phone_number: z.string() })),
});

export const hostedNumberListSchema = z.object({
  incoming_phone_numbers: z.array(
    z.object({
      phone_number: z.string(),
      capabilities: z.object({ sms: z.boolean().catch(false) }),
    }),
  ),
});

export const errorResourceSchema = z.object({ code: countSchema }).catch({ code: 0 });

export const incomingTextFormSchema = z
  .looseObject({ MessageSid: sidSchema, From: textSchema, Body: textSchema, NumMedia: countSchema })
  .transform((form) => ({
    providerId: form.MessageSid,
    from: form.From,
    body: form.Body,
    media: Array.from(
      { length: Math.min(form.NumMedia, MAX_MEDIA_PARTS) },
      (_, index): TextMedia => ({
        url: textSchema.parse(form[`MediaUrl${index}`]),
        contentType: textSchema.parse(form[`MediaContentType${index}`]),
      }),
    ),
  }));
export type IncomingText = z.output<typeof incomingTextFormSchema>;

export const textReceiptFormSchema = z
  .object({ MessageSid: sidSchema, MessageStatus: textSchema, ErrorCode: countSchema })
  .transform((form) => ({
    providerId: form.MessageSid,
    receipt: toReceipt(form.MessageStatus, form.ErrorCode),
  }));

export const callFormSchema = z
  .object({
    CallSid: sidSchema,
    From: textSchema,
    CallStatus: textSchema,
    CallDuration: countSchema,
    Digits: textSchema,
    DialCallStatus: textSchema,
    DialCallDuration: countSchema,
    ErrorCode: countSchema,
    RecordingUrl: textSchema,
    RecordingStatus: textSchema,
  })
  .transform((form) => {
    const leg: CallLeg = {
      outcome: toCallOutcome(form.CallStatus, form.ErrorCode),
      durationSec: form.CallDuration,
    };
    const dialStatus = form.DialCallStatus === "answered" ? "completed" : form.DialCallStatus;
    const dialedLeg: CallLeg = {
      outcome: toCallOutcome(dialStatus, form.ErrorCode),
      durationSec: form.DialCallDuration,
    };
    return {
      providerCallId: form.CallSid,
      from: form.From,
      isInProgress: ["in-progress", "answered"].includes(form.CallStatus),
      isAccepted: form.Digits === "1",
      leg,
      dialedLeg,
      recordingUrl: ["absent", "failed"].includes(form.RecordingStatus) ? "" : form.RecordingUrl,
    };
  });
export type CallEvent = z.output<typeof callFormSchema>;
