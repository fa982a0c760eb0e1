import { formatDuration } from "@longlead/shared/format/time";
import { getConsultSeconds, isClientWaiting } from "@longlead/shared/rules/sessionState";
import type { Session, SessionStatus } from "@longlead/shared/schemas/sessions";

import type { TagProps } from "@/components/ui/Tag";
import { t } from "@/i18n";
import type { Tone } from "@/theme/theme";

const STATUS_TONES: Record<SessionStatus, Tone> = {
  scheduled: "accent",
  live: "good",
  ended: "neutral",
  cancelled: "neutral",
  missed: "caution",
};

export function describeStatus(session: Session): TagProps {
  if (isClientWaiting(session)) return { tone: "caution", label: t("video.status.waiting") };
  return { tone: STATUS_TONES[session.status], label: t(`video.status.${session.status}`) };
}

/** The booked length until the session has ended, and then the time that the parties spent together. */
export function describeDuration(session: Session): string {
  if (session.status !== "ended") return t("common.minutes", { minutes: session.durationMin });
  const seconds = getConsultSeconds(session);
  return seconds === null ? t("video.didNotMeet") : formatDuration(seconds);
}

export function describeAttendees({ participants }: Session): string {
  const names = participants.filter(({ enteredAt }) => enteredAt).map(({ name }) => name);
  return names.join(", ") || t("video.nobody");
}
