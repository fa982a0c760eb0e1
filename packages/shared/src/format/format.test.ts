import { describe, expect, test } from "vitest";

import { splitLinks } from "./links";
import { parsePhoneInput } from "./phone";
import { formatDay, getDayRange, listTimeSlots } from "./time";

const NEW_YORK = "America/New_York";

describe("parsePhoneInput", () => {
  test.each([
    "(202) 555-0143",
    "202.555.0143",
    "1 202 555 0143",
    "tel:+1-202-555-0143",
    "Mobile: 202-555-0143\n",
    "\u202d(202)\u00a0555\u20110143\u202c",
    "２０２５５５０１４３",
  ])("reads %j", (text) => {
    expect(parsePhoneInput(text, "US")).toBe("+12025550143");
  });

  test("reads a national number in the practice's country", () => {
    expect(parsePhoneInput("07400 123456", "GB")).toBe("+447400123456");
  });

  test.each([
    "555-0143",
    "+15555550123",
    "202 555 0143 x12",
    "202 555 0143 / 202 555 0144",
    "call me",
  ])("refuses %j", (text) => {
    expect(parsePhoneInput(text, "US")).toBeNull();
  });
});

describe("daylight saving", () => {
  test("a skipped hour has no slots", () => {
    expect(
      listTimeSlots("2027-03-14", NEW_YORK).filter(({ time }) => time.startsWith("02:")),
    ).toEqual([]);
  });

  test("a repeated hour has its slots once", () => {
    expect(listTimeSlots("2027-11-07", NEW_YORK)).toHaveLength(96);
  });

  test.each([
    ["2027-03-13", "14:00"],
    ["2027-03-14", "13:00"],
    ["2027-11-07", "14:00"],
  ])("9:00 on %s is %s UTC", (date, utcTime) => {
    expect(listTimeSlots(date, NEW_YORK)).toContainEqual({
      time: "09:00",
      instant: `${date}T${utcTime}:00.000Z`,
    });
  });

  test("the short day lasts 23 hours", () => {
    expect(getDayRange("2027-03-14T18:00:00Z", NEW_YORK)).toEqual({
      start: new Date("2027-03-14T05:00:00Z"),
      end: new Date("2027-03-15T04:00:00Z"),
    });
  });
});

test('"Today" follows the given time zone', () => {
  expect(formatDay("2027-01-09T03:00:00Z", NEW_YORK, "2027-01-08T15:00:00Z")).toBe("Today");
});

test("a file URL does not become a link", () => {
  expect(splitLinks("file:///etc/hosts").map(({ href }) => href)).toEqual([null]);
});
