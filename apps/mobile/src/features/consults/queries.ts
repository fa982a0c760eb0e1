import { sessionsApi } from "@longlead/shared/api/sessions";
import { isSessionOpen } from "@longlead/shared/rules/sessionState";
import type { Session, SessionQuery } from "@longlead/shared/schemas/sessions";
import { useCallback } from "react";

import { useWorkspace } from "@/services/workspace/hooks";
import { type PagedRecords, usePagedRecords } from "@/services/workspace/usePagedRecords";

const getSortKey = (session: Session): string => session.scheduledAt;

export function useSessions(
  scope: SessionQuery["scope"],
  clientId?: string,
): PagedRecords<Session> {
  const { api } = useWorkspace();
  const isMatch = useCallback(
    (session: Session) =>
      (scope === "all" || isSessionOpen(session) === (scope === "open")) &&
      (!clientId || session.clientId === clientId),
    [scope, clientId],
  );
  return usePagedRecords({
    kind: "sessions",
    parameters: { scope, clientId },
    fetchPage: (cursor, signal) =>
      api.sendRequest(sessionsApi.listSessions, { query: { scope, clientId, cursor }, signal }),
    isMatch,
    getSortKey,
    isDescending: scope !== "open",
  });
}
