import { formatCompactMoney, formatMoney, formatPrice } from "./money";

test.each([
  ["0", "₹0"],
  ["999.00", "₹999"],
  ["1250.5", "₹1,250.50"],
  ["18640250.0000", "₹1,86,40,250"],
  ["1.005", "₹1.01"],
  ["99999.995", "₹1,00,000"],
  ["-1250.50", "-₹1,250.50"],
  ["-0.001", "₹0"],
  ["12345678901234567.89", "₹12,34,56,78,90,12,34,567.89"],
])("formatMoney writes %s as %s", (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ["185", "₹185.00"],
  ["100.0000", "₹100.00"],
  ["0.1275", "₹0.1275"],
  ["123456.1250", "₹1,23,456.125"],
])("formatPrice writes %s as %s", (amount, expected) => {
  expect(formatPrice(amount)).toBe(expected);
});

test.each([
  ["48210.40", "₹48,210"],
  ["99999.50", "₹1 L"],
  ["150000", "₹1.5 L"],
  ["1000000", "₹10 L"],
  ["9999499", "₹99.99 L"],
  ["9999500", "₹1 Cr"],
  ["48238065.00", "₹4.82 Cr"],
  ["123450000000", "₹12,345 Cr"],
])("formatCompactMoney writes %s as %s", (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});

test("an amount that is not a plain decimal is refused", () => {
  expect(() => formatMoney("1e5")).toThrow(RangeError);
});
