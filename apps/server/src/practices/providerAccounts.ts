import sql from "sql-template-tag";

import type { Context, QueryScope, WriteScope } from "../context";
import type { ProviderAccount, Telephony } from "../providers/telephony/types";

type AccountScope = QueryScope & Pick<Context, "secrets">;

export async function findProviderAccount({
  db,
  practiceId,
  secrets,
}: AccountScope): Promise<(ProviderAccount & { sweepWatermark: Date }) | undefined> {
  const row = await db.findRow<ProviderAccount & { sweepWatermark: Date }>(sql`
    SELECT base_url AS "baseUrl", account_id AS "accountId", line_e164 AS "lineE164",
      encrypted_secret AS secret, encrypted_signing_key AS "signingKey",
      supports_mms AS "supportsMms", supports_whisper AS "supportsWhisper",
      sweep_watermark AS "sweepWatermark"
    FROM provider_accounts WHERE practice_id = ${practiceId}`);
  return (
    row && {
      ...row,
      secret: secrets.decryptText("provider_secret", row.secret),
      signingKey: secrets.decryptText("provider_secret", row.signingKey),
    }
  );
}

export async function connectProvider(
  scope: AccountScope & Pick<Context, "createTelephony">,
): Promise<{ account: ProviderAccount & { sweepWatermark: Date }; telephony: Telephony }> {
  const account = await findProviderAccount(scope);
  if (!account) throw new Error(`Practice ${scope.practiceId} has no provider account`);
  return { account, telephony: scope.createTelephony(account) };
}

/** Texts that the account received before it was connected are never swept in. */
export async function saveProviderAccount(
  { db, practiceId, secrets, now }: AccountScope & WriteScope,
  account: ProviderAccount,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO provider_accounts AS account (practice_id, base_url, account_id, line_e164,
      encrypted_secret, encrypted_signing_key, supports_mms, supports_whisper, sweep_watermark)
    VALUES (${practiceId}, ${account.baseUrl}, ${account.accountId}, ${account.lineE164},
      ${secrets.encryptText("provider_secret", account.secret)},
      ${secrets.encryptText("provider_secret", account.signingKey)},
      ${account.supportsMms}, ${account.supportsWhisper}, date_trunc('second', ${now}::timestamptz))
    ON CONFLICT (practice_id) DO UPDATE SET
      base_url = excluded.base_url,
      account_id = excluded.account_id,
      line_e164 = excluded.line_e164,
      encrypted_secret = excluded.encrypted_secret,
      encrypted_signing_key = excluded.encrypted_signing_key,
      supports_mms = excluded.supports_mms,
      supports_whisper = excluded.supports_whisper,
      sweep_watermark = CASE WHEN account.account_id = excluded.account_id
        THEN account.sweep_watermark ELSE excluded.sweep_watermark END`);
}

export async function advanceSweepWatermark(
  { db, practiceId }: QueryScope,
  watermark: Date,
): Promise<void> {
  await db.execute(sql`
    UPDATE provider_accounts SET sweep_watermark = greatest(sweep_watermark, ${watermark})
    WHERE practice_id = ${practiceId}`);
}
