import { MAX_VOICE_SECONDS } from "@longlead/shared/limits";

import { writePractice } from "../changes/service";
import type { PracticeScope } from "../context";
import { getConversation, recordActivity } from "../conversations/queries";
import { enqueueJob, type JobInput } from "../jobs/queue";
import { MAX_DOWNLOAD_ATTEMPTS, storeProviderMedia } from "../media/service";
import { findClosedPeriod } from "../messages/afterHours";
import { getPractice } from "../practices/queries";
import { buildSay, HANGUP, renderResponse } from "../providers/telephony/voiceXml";
import { buildWebhookUrl } from "../providers/telephony/webhookUrl";
import { closeCallLog } from "./callLog";
import type { CallStep } from "./callStep";
import { getCall, markVoicemailPending, setVoicemail } from "./queries";

export async function offerVoicemail({ transaction, call }: CallStep): Promise<string> {
  await closeCallLog(transaction, call, { outcome: "no_answer", durationSec: 0, isFinal: true });
  const { name } = await getPractice(transaction);
  const explanation =
    (await findClosedPeriod(transaction))?.emergencyMessage ??
    "We cannot take your call right now.";
  const recordingUrl = buildWebhookUrl(transaction, "incoming/recording", { call: call.id });
  return renderResponse(
    buildSay(`You have reached ${name}. ${explanation} Please leave a message after the tone.`),
    {
      name: "Record",
      attributes: {
        maxLength: MAX_VOICE_SECONDS,
        action: recordingUrl,
        method: "POST",
        recordingStatusCallback: recordingUrl,
      },
    },
  );
}

export async function receiveRecording({ transaction, call, event }: CallStep): Promise<string> {
  if (event.recordingUrl && (await markVoicemailPending(transaction, call.id))) {
    await enqueueJob(
      transaction,
      "downloadVoicemail",
      { callId: call.id, url: event.recordingUrl },
      { maxAttempts: MAX_DOWNLOAD_ATTEMPTS },
    );
    if (call.conversationId) {
      // The missed call already counts as unread, unless someone saw it during the recording.
      const { unreadCount } = await getConversation(transaction, call.conversationId);
      await recordActivity(transaction, call.conversationId, {
        preview: { kind: "voicemail" },
        effect: unreadCount === 0 ? "incoming" : "neutral",
        unreadAt: call.createdAt,
      });
    }
  }
  return renderResponse(HANGUP);
}

export async function downloadVoicemail(
  scope: PracticeScope,
  { callId, url, isLastAttempt }: JobInput<"downloadVoicemail">,
): Promise<void> {
  if ((await getCall(scope, callId)).voicemailDownload !== "pending") return;
  const mediaId = await storeProviderMedia(scope, () => ({ url, contentType: "" }), isLastAttempt);
  await writePractice(scope, (transaction) => setVoicemail(transaction, callId, mediaId));
}
