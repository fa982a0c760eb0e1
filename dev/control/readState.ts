import type { Database } from "@longlead/server/database/database";
import sql from "sql-template-tag";

import { SAMPLE_LOGINS, SAMPLE_PRACTICES } from "../samples/people";
import type { StandIns } from "../standIns/standIns";
import { isOver, type PhoneAction } from "../standIns/telephony/legs";
import type { Leg } from "../standIns/telephony/state";
import type { ControlState, Handset } from "./types";

function listHandsets(db: Database): Promise<Handset[]> {
  return db.queryRows(sql`
    (SELECT first_name || ' ' || last_name AS name, mobile_e164 AS number,
        line_e164::text AS "practiceLine"
      FROM clients LEFT JOIN provider_accounts USING (practice_id)
      WHERE deleted_at IS NULL ORDER BY sort_name LIMIT 200)
    UNION ALL
    SELECT display_name, mobile_e164, NULL FROM members WHERE mobile_e164 IS NOT NULL`);
}

function listActions({ status, prompt }: Leg): PhoneAction[] {
  if (status === "ringing") return ["answer", "send_to_voicemail", "hang_up"];
  if (prompt === "key") return ["press_1", "hang_up"];
  return prompt === "recording" ? ["leave_voicemail", "hang_up"] : ["hang_up"];
}

export async function readControlState(
  db: Database,
  { mailbox, telephony: { state } }: Pick<StandIns, "mailbox" | "telephony">,
): Promise<ControlState> {
  return {
    logins: SAMPLE_LOGINS.map(({ account: { name, email }, description }) => ({
      name,
      email,
      description,
    })),
    practices: SAMPLE_PRACTICES,
    mails: mailbox.mails.toReversed(),
    handsets: await listHandsets(db),
    texts: state.texts.map(({ sid, from, to, body, media }) => ({
      id: sid,
      from,
      to,
      body,
      media: media.map((part) => ({
        url: `/dev-page/api/media/${part.sid}`,
        contentType: part.contentType,
      })),
    })),
    calls: state.legs
      .filter((leg) => !isOver(leg))
      .map((leg) => ({
        id: leg.sid,
        phone: leg.phone,
        otherParty: leg.phone === leg.to ? leg.from : leg.to,
        isRinging: leg.status === "ringing",
        spokenLines: leg.spokenLines,
        actions: listActions(leg),
      })),
  };
}
