import sql from "sql-template-tag";

import type { Context } from "../context";

export async function deleteExpiredRows({ db, clock }: Context): Promise<void> {
  const now = clock.getDate();
  for (const table of [
    sql`sign_in_attempts`,
    sql`member_tokens`,
    sql`mobile_confirmations`,
    sql`link_codes`,
  ]) {
    await db.execute(sql`DELETE FROM ${table} WHERE expires_at <= ${now}`);
  }
  await db.execute(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
  // A device uploads again when its message has waited for more than a day.
  await db.execute(sql`
    DELETE FROM media
    WHERE uploader_id IS NOT NULL AND created_at < ${now}::timestamptz - interval '2 days'
      AND NOT EXISTS (SELECT FROM messages WHERE messages.media_id = media.id)`);
}
