import { formatClientName } from "@longlead/shared/format/names";
import { formatFullDateTime } from "@longlead/shared/format/time";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Practice } from "@longlead/shared/schemas/practices";
import type { Session } from "@longlead/shared/schemas/sessions";

import { t } from "@/i18n";

import { describeAttendees, describeDuration } from "./describeSession";

/** Plain text for the medical record. */
export function buildConsultRecord(session: Session, client: Client, practice: Practice): string {
  const formatInstant = (instant: string): string => formatFullDateTime(instant, practice.timezone);
  const { vcpr, metAt, endedAt } = session;
  const facts = [
    [t("record.practice"), practice.name],
    [t("record.pet"), `${session.petName} (${t(`species.${session.petSpecies}`)})`],
    [t("record.client"), `${formatClientName(client)}, ${client.mobileE164}`],
    [t("record.attendees"), describeAttendees(session)],
    [t("record.scheduled"), formatInstant(session.scheduledAt)],
    [t("record.started"), metAt && formatInstant(metAt)],
    [t("record.ended"), endedAt && formatInstant(endedAt)],
    [t("record.duration"), describeDuration(session)],
    [
      t("record.relationship"),
      vcpr &&
        `${t("relationship.confirmedBy", { name: vcpr.confirmedByName })}, ${formatInstant(vcpr.confirmedAt)}. ${vcpr.note}`.trim(),
    ],
  ];
  const lines = facts.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
  return [t("record.title"), ...lines, "", `${t("notes.title")}:`, session.notes].join("\n");
}
