import { DAY_MS } from "@longlead/shared/durations";
import { useEffect } from "react";

import { reportError } from "@/services/crashReports";
import { CACHE_LIMITS, listRecentConversations } from "@/services/workspace/cacheBounds";
import { useRecords, useWorkspace } from "@/services/workspace/hooks";

import { syncPhoneContacts } from "./phoneContacts";
import { useCallPreferences } from "./useCallPreferences";

const ACTIVE_PERIOD_MS = 90 * DAY_MS;

/** Keeps recently active clients in the phone's contacts, so that its call screen names them. */
export function ContactSync(): null {
  const { cache, memberId, practiceId } = useWorkspace();
  const { syncsContacts } = useCallPreferences();
  const clients = useRecords("clients");
  const conversations = useRecords("conversations");

  useEffect(() => {
    const activeSince = new Date(Date.now() - ACTIVE_PERIOD_MS).toISOString();
    const activeClients = (
      syncsContacts ? listRecentConversations(cache, CACHE_LIMITS.conversations) : []
    )
      .filter(({ lastMessageAt }) => lastMessageAt && lastMessageAt > activeSince)
      .flatMap(({ clientId }) => clients[clientId] ?? [])
      .filter(({ isUnknown, deletedAt }) => !isUnknown && !deletedAt);
    syncPhoneContacts(memberId, practiceId, activeClients).catch(reportError);
  }, [cache, memberId, practiceId, syncsContacts, clients, conversations]);

  return null;
}
