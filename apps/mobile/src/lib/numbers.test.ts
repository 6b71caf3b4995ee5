import { formatFileSize } from "./fileSizes";
import { formatCompactNumber, formatNumber, formatPercent } from "./numbers";

test.each([
  [0, "0"],
  [999, "999"],
  [1000, "1,000"],
  [100_000, "1,00,000"],
  [-12_345_678, "-1,23,45,678"],
])("formatNumber writes %d as %s", (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test("formatCompactNumber uses lakh for a count", () => {
  expect(formatCompactNumber(1_234_567)).toBe("12.35 L");
});

test("formatPercent keeps one decimal place by default", () => {
  expect(formatPercent(0.17)).toBe("17.0%");
});

test.each([
  [1, "1 byte"],
  [49_152, "48 KB"],
  [1_048_000, "1 MB"],
  [2_411_725, "2.3 MB"],
  [10_485_760, "10 MB"],
])("formatFileSize writes %d as %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
