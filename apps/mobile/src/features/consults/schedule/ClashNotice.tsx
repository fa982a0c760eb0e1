import { hasOverlap } from "@longlead/shared/rules/sessionState";
import type { Session } from "@longlead/shared/schemas/sessions";
import { type ReactElement, useEffect } from "react";

import { Notice } from "@/components/ui/Notice";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";

import { useSessions } from "../queries";

type Booking = Pick<Session, "scheduledAt" | "durationMin" | "hostId" | "clientId"> & {
  id: string | undefined;
};

export function ClashNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { items, query } = useSessions("open");
  const { formatMoment } = useTimeFormat();
  const { hasNextPage, fetchNextPage, data } = query;

  // A clash can be on any page.
  useEffect(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage, data]);

  const clash = items.find(
    (other) =>
      other.id !== booking.id &&
      (other.hostId === booking.hostId || other.clientId === booking.clientId) &&
      hasOverlap(other, booking),
  );
  if (!clash) return null;
  return (
    <Notice
      icon="calendar-alert-outline"
      text={t("schedule.clash", {
        pet: clash.petName,
        host: clash.hostName,
        time: formatMoment(clash.scheduledAt),
      })}
    />
  );
}
