// Providers do not retry a failed webhook, so texts that arrived during an outage are fetched.
import { isValid } from "date-fns/isValid";
import { subMinutes } from "date-fns/subMinutes";

import type { Context, PracticeScope } from "../../context";
import { enqueueJob } from "../../jobs/queue";
import { advanceSweepWatermark, connectProvider } from "../../practices/providerAccounts";
import { getPractice, listPractices } from "../../practices/queries";
import type { ProviderText, Telephony, TextMedia } from "../../providers/telephony/types";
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

/** Parts that the provider cannot list now get an empty `url`, which their download job resolves. */
async function listMedia(telephony: Telephony, text: ProviderText): Promise<TextMedia[]> {
  if (text.mediaCount === 0) return [];
  const parts = await telephony.listTextMedia(text.providerId).catch(() => []);
  return parts.length > 0
    ? parts
    : Array.from({ length: text.mediaCount }, () => ({ url: "", contentType: "" }));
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
