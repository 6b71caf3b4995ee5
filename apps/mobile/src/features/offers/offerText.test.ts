import { describeSchedule, formatTimeRemaining } from "./offerText";
import { buildOffer } from "./testData";

const NOW = Date.parse("2027-01-10T12:00:00+05:30");

test.each([
  ["2027-01-10T12:00:20+05:30", "1 min left"],
  ["2027-01-11T18:00:00+05:30", "30 h left"],
  ["2027-01-17T23:59:00+05:30", "7 days left"],
])("an offer that ends at %s has %s", (endsAt, expected) => {
  expect(formatTimeRemaining(endsAt, NOW)).toBe(expected);
});

test.each([
  ["draft", null, "11 – 17 Jan 2027"],
  ["scheduled", null, "Starts tomorrow, 9:00 am"],
  ["live", null, "Ends 17 Jan"],
  ["withdrawn", "2027-01-10T05:00:00Z", "Ended today, 10:30 am"],
] as const)(
  "the schedule of a %s offer names the time that matters",
  (status, withdrawnAt, expected) => {
    const dates = { startsAt: "2027-01-11T03:30:00Z", endsAt: "2027-01-17T18:29:00Z" };

    expect(describeSchedule(buildOffer({ status, withdrawnAt, ...dates }), NOW)).toBe(expected);
  },
);
