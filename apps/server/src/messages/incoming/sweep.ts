// Providers do not retry a failed webhook, so texts that arrived during an outage are fetched.
import { isValid, subMinutes } from "date-fns";

import type { Context, PracticeScope } from "../../context";
import { enqueueJob } from "../../jobs/queue";
import { advanceSweepWatermark, connectProvider } from "../../practices/providerAccounts";
import { getPractice, listPractices } from "../../practices/queries";
import {
  type ProviderText,
  type Telephony,
  TelephonyError,
  type TextMedia,
} from "../../providers/telephony/types";
import { hasIncomingText } from "../queries";
import { receiveText } from "./receive";

/** Consecutive sweeps overlap, because a provider's list lags behind its webhooks. */
const SWEEP_OVERLAP_MINUTES = 10;

export async function scheduleTextSweeps({ db, clock }: Context): Promise<void> {
  for (const practice of await listPractices(db)) {
    if (!practice.hasProvider) continue;
    await enqueueJob(
      { db, practiceId: practice.id, now: clock.getDate() },
      "sweepIncomingTexts",
      {},
      { key: "sweep", maxAttempts: 3 },
    );
  }
}

/** Where the provider will not list the parts, one unreachable part shows staff that it was an MMS. */
async function listMedia(telephony: Telephony, text: ProviderText): Promise<TextMedia[]> {
  if (text.mediaCount === 0) return [];
  return telephony.listTextMedia(text.providerId).catch((error: unknown) => {
    if (error instanceof TelephonyError && error.kind === "rejected")
      return [{ url: "", contentType: "" }];
    throw error;
  });
}

export async function sweepIncomingTexts(scope: PracticeScope): Promise<void> {
  const { account, telephony } = await connectProvider(scope);
  const practice = await getPractice(scope);
  const practiceNumbers = [
    account.lineE164,
    practice.textingNumberE164,
    practice.practiceNumberE164,
  ];
  const startedAt = scope.clock.getDate();

  const { texts, isComplete } = await telephony.listTexts({ since: account.sweepWatermark });
  if (!isComplete)
    scope.logger.error({ practiceId: scope.practiceId }, "text sweep did not reach its watermark");
  const incomingTexts = texts
    .filter(
      (text) => text.isIncoming && practiceNumbers.includes(text.to) && isValid(text.createdAt),
    )
    .reverse()
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());

  for (const text of incomingTexts) {
    if (await hasIncomingText(scope, text.providerId)) continue;
    await receiveText(scope, { ...text, media: await listMedia(telephony, text) }, text.createdAt);
  }
  await advanceSweepWatermark(scope, subMinutes(startedAt, SWEEP_OVERLAP_MINUTES));
}
