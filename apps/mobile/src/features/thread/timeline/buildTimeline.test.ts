import { buildTimeline } from "./buildTimeline";

const EMPTY_THREAD = {
  messages: [],
  calls: [],
  sessions: [],
  unsentEntries: [],
  oldestCreatedAt: "",
  firstUnreadAt: null,
  timezone: "America/New_York",
};

const createRecord = (id: string, createdAt = "2027-01-08T15:00:00.000Z"): any => ({
  id,
  createdAt,
});

function listItemTypes(sources: Partial<Parameters<typeof buildTimeline>[0]>) {
  return buildTimeline({ ...EMPTY_THREAD, ...sources }).map(({ type }) => type);
}

test("a fetched message whose acknowledgement is still on its way is one bubble", () => {
  const sources = { messages: [createRecord("a")], unsentEntries: [createRecord("a")] };

  expect(listItemTypes(sources)).toEqual(["day", "message"]);
});

test("messages, calls and sessions are merged by time", () => {
  const sources = {
    messages: [createRecord("a", "2027-01-08T15:02:00.000Z")],
    calls: [createRecord("b", "2027-01-08T15:03:00.000Z")],
    sessions: [createRecord("c", "2027-01-08T15:01:00.000Z")],
  };

  expect(listItemTypes(sources)).toEqual(["day", "session", "message", "call"]);
});

test("days change at the practice's midnight", () => {
  const messages = [
    "2027-01-07T23:59:00.000Z",
    "2027-01-08T04:59:00.000Z",
    "2027-01-08T05:00:00.000Z",
  ].map((createdAt) => createRecord(createdAt, createdAt));

  expect(listItemTypes({ messages })).toEqual(["day", "message", "message", "day", "message"]);
});

test("the unread mark precedes the first unread message", () => {
  const firstUnreadAt = "2027-01-08T16:00:00.000Z";
  const messages = [createRecord("a"), createRecord("b", firstUnreadAt)];

  expect(listItemTypes({ messages, firstUnreadAt })).toEqual([
    "day",
    "message",
    "unread",
    "message",
  ]);
});
