import type { ReactElement } from "react";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { t } from "@/i18n";
import { useRecord } from "@/services/workspace/hooks";

import { ScheduleForm } from "./ScheduleForm";

/** Books a session, or reschedules the one that `sessionId` names. */
export function ScheduleScreen({
  clientId,
  sessionId,
}: {
  clientId?: string;
  sessionId?: string;
}): ReactElement {
  const [session, sessionQuery] = useRecord("sessions", sessionId);
  const [client, clientQuery] = useRecord("clients", clientId);
  if (sessionId && !session)
    return (
      <LoadingScreen title={t("schedule.reschedule")} parentHref="/video" query={sessionQuery} />
    );
  if (clientId && !client)
    return <LoadingScreen title={t("schedule.title")} parentHref="/video" query={clientQuery} />;
  return <ScheduleForm session={session} initialClient={client} />;
}
