import { pageQuerySchema } from "../schemas/common";
import {
  conversationMarkSchema,
  conversationSchema,
  inboxPageSchema,
  inboxQuerySchema,
  threadPageSchema,
} from "../schemas/conversations";
import { defineEndpoints } from "./endpoint";

export const conversationsApi = defineEndpoints({
  listConversations: {
    method: "GET",
    path: "/conversations",
    access: "staff",
    summary: "List or search the Inbox, newest first",
    query: inboxQuerySchema,
    response: inboxPageSchema,
  },
  getThreadPage: {
    method: "GET",
    path: "/conversations/:id/messages",
    access: "staff",
    summary: "Read a page of a thread, newest first",
    query: pageQuerySchema,
    response: threadPageSchema,
  },
  markRead: {
    method: "POST",
    path: "/conversations/:id/read",
    access: "staff",
    summary: "Clear the unread count",
    body: conversationMarkSchema,
    response: conversationSchema,
  },
  markDone: {
    method: "POST",
    path: "/conversations/:id/done",
    access: "staff",
    summary: "Clear the needs-reply and failed-message marks",
    body: conversationMarkSchema,
    response: conversationSchema,
  },
});
