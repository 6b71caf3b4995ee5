import {
  formatAge,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayDistance,
  formatShortDate,
  formatTimeAgo,
} from "./dates";

const NOW = "2027-01-08T10:42:00+05:30";

test("an instant just after midnight in India has India's date", () => {
  expect(formatDate("2027-03-31T18:40:00Z")).toBe("1 Apr 2027");
});

test("a date without a time is not shifted", () => {
  expect(formatDate("2027-01-08")).toBe("8 Jan 2027");
});

test("formatShortDate names only another year", () => {
  expect(formatShortDate("2027-01-02", NOW)).toBe("2 Jan");
  expect(formatShortDate("2026-12-31", NOW)).toBe("31 Dec 2026");
});

test.each([
  ["2027-01-07T18:30:00Z", "Today, 12:00 am"],
  ["2027-01-07T18:29:00Z", "Yesterday, 11:59 pm"],
  ["2027-01-03T06:30:00.123456Z", "3 Jan, 12:00 pm"],
])("formatDateTime writes %s as %s", (instant, expected) => {
  expect(formatDateTime(instant, NOW)).toBe(expected);
});

test.each([
  ["2027-01-08", "2027-01-08", "8 Jan 2027"],
  ["2027-01-01", "2027-01-31", "1 – 31 Jan 2027"],
  ["2026-10-01", "2026-12-31", "1 Oct – 31 Dec 2026"],
  ["2026-10-01", "2027-03-31", "1 Oct 2026 – 31 Mar 2027"],
])("formatDateRange writes %s to %s as %s", (from, to, expected) => {
  expect(formatDateRange(from, to)).toBe(expected);
});

test.each([
  ["2027-01-08", "today"],
  ["2027-01-09", "tomorrow"],
  ["2027-01-18", "in 10 days"],
  ["2027-01-05", "3 days ago"],
])("formatDayDistance writes %s as %s", (date, expected) => {
  expect(formatDayDistance(date, NOW)).toBe(expected);
});

test.each([
  ["2027-01-08T10:45:00+05:30", "Now", "just now"],
  ["2027-01-08T10:38:00+05:30", "4 min", "4 min ago"],
  ["2027-01-08T08:00:00+05:30", "2 h", "2 h ago"],
  ["2027-01-07T18:12:00+05:30", "6:12 pm", "yesterday"],
  ["2027-01-01T09:00:00+05:30", "9:00 am", "on 1 Jan"],
])("%s has the age %s and was %s", (instant, expectedAge, expectedTimeAgo) => {
  expect(formatAge(instant, NOW)).toBe(expectedAge);
  expect(formatTimeAgo(instant, NOW)).toBe(expectedTimeAgo);
});
