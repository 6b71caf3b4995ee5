import { countCharacters, formatCount, formatProductName, getInitials, joinFacts } from "./text";

test("formatCount uses the singular only for one", () => {
  const labels = [0, 1, 48_210].map((count) => formatCount(count, "row"));

  expect(labels).toEqual(["0 rows", "1 row", "48,210 rows"]);
});

test("formatCount takes an irregular plural", () => {
  expect(formatCount(12, "person", "people")).toBe("12 people");
});

test("joinFacts skips missing facts", () => {
  expect(joinFacts("Delhi", null, "", false, "North")).toBe("Delhi · North");
});

test.each([
  ["Neem Face Wash 100 g", "Neem Face Wash 100\u00a0g"],
  ["Sandal Soap 4 × 75 g", "Sandal Soap 4\u00a0×\u00a075\u00a0g"],
  ["Gift hamper", "Gift hamper"],
])("formatProductName joins only the pack size of %s", (name, expected) => {
  expect(formatProductName(name)).toBe(expected);
});

test("countCharacters counts an emoji once", () => {
  expect(countCharacters("Sale 🎉")).toBe(6);
});

test.each([
  [" kesari  herbals ltd", "KH"],
  ["परख", "प"],
  ["", ""],
])("getInitials of %j is %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
