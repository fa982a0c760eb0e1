import { expect, test } from "vitest";

import { getClosedSince, parseOpeningHours } from "./openingHours";

test.each([
  ["open on a weekday", "Mon-Fri 8:00-18:00", "2027-01-08T12:00:00-05:00", null],
  [
    "closed at the closing minute",
    "Mon-Fri 8:00-18:00",
    "2027-01-08T18:00:00-05:00",
    "2027-01-08T18:00:00-05:00",
  ],
  [
    "one period across the weekend",
    "Mon-Fri 8:00-18:00",
    "2027-01-11T07:59:00-05:00",
    "2027-01-08T18:00:00-05:00",
  ],
  [
    "closed for lunch",
    "Fri 8:00-12:00, Friday 13:00-18:00",
    "2027-01-08T12:30:00-05:00",
    "2027-01-08T12:00:00-05:00",
  ],
  ["open past midnight", "Fri 18:00-2:00", "2027-01-09T01:00:00-05:00", null],
  ["open on the day daylight saving starts", "Sun 9:00-13:00", "2027-03-14T09:10:00-04:00", null],
])("%s", (_title, hours, now, expected) => {
  expect(getClosedSince(parseOpeningHours(hours), "America/New_York", new Date(now))).toEqual(
    expected && new Date(expected),
  );
});

test.each(["weekdays 8-6", "Mon 8:00-25:00", "Xyz 8:00-9:00"])("rejects %j", (hours) => {
  expect(() => parseOpeningHours(hours)).toThrow(hours);
});
