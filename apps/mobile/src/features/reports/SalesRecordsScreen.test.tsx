import { screen } from "@testing-library/react-native";
import { buildPage, fakeApi, renderScreen } from "@/testing";
import { SalesRecordsScreen } from "./SalesRecordsScreen";
import { buildSalesReport, buildSlice, Q1 } from "./testData";

const SALE = {
  id: "p1",
  sku: "HO-200",
  name: "Amla Hair Oil",
  price: "185.0000",
  unitsSold: 120,
  saleDate: "2026-04-15",
};

beforeEach(() => {
  const grouped = ["Combs", "Gifts"].map((label) => buildSlice(label, { isGrouped: true }));
  fakeApi.on("GET /reports", buildSalesReport({ slices: [buildSlice("Hair care"), ...grouped] }));
  fakeApi.on("GET /reports/records", buildPage(SALE));
});

const getRecordsQuery = () => fakeApi.getRequests("GET /reports/records")[0]?.query;

it("lists a category's sales", async () => {
  await renderScreen(<SalesRecordsScreen />, { params: { ...Q1, category: "Hair care" } });

  expect(await screen.findByText("₹185.00 × 120")).toBeOnTheScreen();
  expect(getRecordsQuery()).toMatchObject({ ...Q1, sliceLabel: "Hair care", isGrouped: "false" });
});

it("covers every grouped category for the Other slice", async () => {
  await renderScreen(<SalesRecordsScreen />, { params: Q1 });

  expect(await screen.findByText("₹200")).toBeOnTheScreen();
  expect(getRecordsQuery()).toMatchObject({ isGrouped: "true" });
});
