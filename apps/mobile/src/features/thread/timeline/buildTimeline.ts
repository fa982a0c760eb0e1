import { getDayRange } from "@longlead/shared/format/time";
import type { OutboxEntry } from "@longlead/shared/outbox/entry";
import { compareStrings } from "@longlead/shared/realtime/records";
import type { Call } from "@longlead/shared/schemas/calls";
import type { Message } from "@longlead/shared/schemas/messages";
import type { Session } from "@longlead/shared/schemas/sessions";

type RecordItem = { id: string } & (
  | { type: "message"; record: Message }
  | { type: "call"; record: Call }
  | { type: "session"; record: Session }
);

export type TimelineItem =
  | RecordItem
  | { id: string; type: "unsent"; entry: OutboxEntry }
  | { id: string; type: "day" | "unread" };

interface TimelineSources {
  messages: Message[];
  calls: Call[];
  sessions: Session[];
  unsentEntries: OutboxEntry[];
  /** Where the loaded pages begin, or empty once the whole thread is loaded. */
  oldestCreatedAt: string;
  firstUnreadAt: string | null;
  timezone: string;
}

/** Oldest first. A day separator's id is the start of its day. */
export function buildTimeline({
  messages,
  calls,
  sessions,
  unsentEntries,
  oldestCreatedAt,
  firstUnreadAt,
  timezone,
}: TimelineSources): TimelineItem[] {
  const recordItems: RecordItem[] = [
    ...messages.map((record) => ({ id: record.id, type: "message" as const, record })),
    ...calls.map((record) => ({ id: record.id, type: "call" as const, record })),
    ...sessions.map((record) => ({ id: record.id, type: "session" as const, record })),
  ]
    .filter(({ record }) => record.createdAt >= oldestCreatedAt)
    .sort((first, second) => compareStrings(first.record.createdAt, second.record.createdAt));
  const firstUnreadItem = firstUnreadAt
    ? recordItems.find(({ record }) => record.createdAt >= firstUnreadAt)
    : undefined;

  const items: TimelineItem[] = [];
  let dayEnd = "";
  for (const item of recordItems) {
    // A marker at the very top would move with the next page, and take the scroll position along.
    const hasKnownPredecessor = items.length > 0 || oldestCreatedAt === "";
    if (item.record.createdAt >= dayEnd) {
      const day = getDayRange(item.record.createdAt, timezone);
      dayEnd = day.end.toISOString();
      if (hasKnownPredecessor) items.push({ id: day.start.toISOString(), type: "day" });
    }
    if (item === firstUnreadItem && hasKnownPredecessor)
      items.push({ id: "unread", type: "unread" });
    items.push(item);
  }

  // A fetch can return a message whose acknowledgement is still on its way.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentItems = unsentEntries
    .filter(({ id }) => !storedIds.has(id))
    .map((entry) => ({ id: entry.id, type: "unsent" as const, entry }));
  return [...items, ...unsentItems];
}
