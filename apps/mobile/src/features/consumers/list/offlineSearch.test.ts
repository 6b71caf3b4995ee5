import { buildConsumer } from "../testData";
import { matchesSearch } from "./offlineSearch";

test.each(["VERMA", "asha  v", "@example", "pun", "98765-43210", "+91 987", "098765"])(
  "%s matches",
  (search) => {
    expect(matchesSearch(buildConsumer(), search)).toBe(true);
  },
);

test.each(["%", "-", "Rohit", "12345", "Maharashtra"])("%s does not match", (search) => {
  expect(matchesSearch(buildConsumer(), search)).toBe(false);
});
