import { toLocalDateTime } from "@longlead/shared/format/time";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Membership } from "@longlead/shared/schemas/practices";
import { type Session, sessionInputSchema } from "@longlead/shared/schemas/sessions";
import * as z from "zod";

import { t } from "@/i18n";

export const scheduleFormSchema = sessionInputSchema
  .pick({ clientId: true, petId: true, durationMin: true })
  .extend({
    hostId: z.string(),
    /** The day that the calendar shows, in the practice's time zone. */
    date: z.string(),
    scheduledAt: z.string().min(1, t("schedule.chooseTime")),
  });
export type ScheduleValues = z.infer<typeof scheduleFormSchema>;

export function getOnlyPetId(client: Client | undefined): string {
  return (client?.pets.length === 1 && client.pets[0]?.id) || "";
}

export function getScheduleValues(
  session: Session | undefined,
  client: Client | undefined,
  { member, practice }: Membership,
): ScheduleValues {
  return {
    clientId: session?.clientId ?? client?.id ?? "",
    petId: session?.petId ?? getOnlyPetId(client),
    hostId: session?.hostId ?? member.id,
    durationMin: session?.durationMin ?? 15,
    date: toLocalDateTime(session?.scheduledAt ?? Date.now(), practice.timezone).date,
    scheduledAt: session?.scheduledAt ?? "",
  };
}
