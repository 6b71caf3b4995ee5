import { buildOffer } from "../testData";
import { getBlankValues, getDuplicateValues } from "./offerFormValues";

const NOW = Date.parse("2027-01-10T00:10:30+05:30");

test("a new offer runs from this minute to the end of the day a week on, in India", () => {
  expect(getBlankValues(NOW)).toMatchObject({
    startsAt: "2027-01-09T18:40:00.000Z",
    endsAt: "2027-01-17T18:29:00.000Z",
  });
});

test("a copy of a past offer starts now and keeps the time of day of its end", () => {
  const offer = buildOffer({ startsAt: "2026-11-01T00:00:00Z", endsAt: "2026-11-03T00:00:00Z" });

  expect(getDuplicateValues(offer, NOW)).toMatchObject({
    startsAt: "2027-01-09T18:40:00.000Z",
    endsAt: "2027-01-12T00:00:00.000Z",
  });
});

test("a copy of a future offer keeps its dates", () => {
  const dates = { startsAt: "2027-02-01T00:00:00.000Z", endsAt: "2027-02-03T00:00:00.000Z" };

  expect(getDuplicateValues(buildOffer(dates), NOW)).toMatchObject(dates);
});
