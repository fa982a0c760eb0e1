import { getDayRange } from "@longlead/shared/format/time";
import type { PageQuery } from "@longlead/shared/schemas/common";
import type {
  Conversation,
  InboxPage,
  InboxQuery,
  ThreadPage,
} from "@longlead/shared/schemas/conversations";

import { listConversationCalls } from "../calls/queries";
import { writePractice } from "../changes/service";
import { attachClients, getConversationClient } from "../clients/queries";
import type { PracticeScope } from "../context";
import { decodeCursor } from "../database/paging";
import { dismissFailures, listMessages } from "../messages/queries";
import { getPractice } from "../practices/queries";
import { listSessionsCreatedIn, listSessionsScheduledIn } from "../sessions/queries";
import {
  clearNeedsReply,
  clearUnread,
  getConversation,
  listConversations,
  refreshFailureMark,
} from "./queries";

export async function listInbox(scope: PracticeScope, query: InboxQuery): Promise<InboxPage> {
  const { timezone } = await getPractice(scope);
  const today = getDayRange(scope.clock.getDate(), timezone);
  const page = await listConversations(scope, query, today);
  const clientIds = page.items.map(({ clientId }) => clientId);
  const sessions =
    query.filter === "video_today" ? await listSessionsScheduledIn(scope, clientIds, today) : [];
  return { ...(await attachClients(scope, page)), sessions };
}

export async function getThreadPage(
  scope: PracticeScope,
  conversationId: string,
  query: PageQuery,
): Promise<ThreadPage> {
  const [conversation, client, page] = await Promise.all([
    getConversation(scope, conversationId),
    getConversationClient(scope, conversationId),
    listMessages(scope, conversationId, query),
  ]);
  const oldestMessage = page.nextCursor ? page.items.at(-1) : undefined;
  const timeRange = {
    start: oldestMessage?.createdAt ?? "-infinity",
    end: query.cursor ? decodeCursor(query.cursor, "timestamp").key : "infinity",
  };
  const [calls, sessions] = await Promise.all([
    listConversationCalls(scope, conversationId, timeRange),
    listSessionsCreatedIn(scope, client.id, timeRange),
  ]);
  return { ...page, calls, sessions, conversation, client };
}

export function markRead(
  scope: PracticeScope,
  conversationId: string,
  seenThrough: string,
): Promise<Conversation> {
  return writePractice(scope, async (transaction) => {
    await clearUnread(transaction, conversationId, seenThrough);
    return getConversation(transaction, conversationId);
  });
}

export function markDone(
  scope: PracticeScope,
  conversationId: string,
  seenThrough: string,
): Promise<Conversation> {
  return writePractice(scope, async (transaction) => {
    await clearNeedsReply(transaction, conversationId, seenThrough);
    await dismissFailures(transaction, conversationId, seenThrough);
    await refreshFailureMark(transaction, conversationId);
    return getConversation(transaction, conversationId);
  });
}
