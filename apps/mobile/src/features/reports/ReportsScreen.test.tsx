import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/api";
import { getReportQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { getCurrentPeriod } from "@/lib/periods";
import {
  apiError,
  fakeApi,
  getButton,
  getPathname,
  getSearchParams,
  pressButton,
  renderScreen,
  stallRequest,
} from "@/testing";
import { ReportsScreen } from "./ReportsScreen";
import type { Report } from "./reportText";
import {
  buildCounterfeitReport,
  buildSalesReport,
  buildSlice,
  COUNTERFEIT_Q1,
  Q1,
  SALES_Q1,
} from "./testData";

const getLastQuery = () => fakeApi.getRequests("GET /reports").at(-1)?.query;

function renderReport(report: Report, params: Record<string, string> = {}) {
  fakeApi.on("GET /reports", report);
  return renderScreen(<ReportsScreen />, { params: { type: report.type, ...Q1, ...params } });
}

describe("period", () => {
  it("starts with the sales of the current quarter", async () => {
    fakeApi.on("GET /reports", buildSalesReport());
    await renderScreen(<ReportsScreen />);

    const { from, to } = getCurrentPeriod("quarter");
    expect(getLastQuery()).toMatchObject({ type: "sales", from, to });
  });

  it("steps back across the financial year", async () => {
    await renderReport(buildSalesReport());

    await pressButton("Previous period");

    expect(await screen.findByText("Q4 · FY 2025–26")).toBeOnTheScreen();
    expect(getLastQuery()).toMatchObject({ from: "2026-01-01", to: "2026-03-31" });
  });

  it.each([
    ["2025-05-27", /This one covers 400 days/],
    ["2026-07-01", /must be on or before the end date/],
  ])("requests no report for a range from %s", async (from, message) => {
    await renderReport(buildSalesReport(), { from });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(fakeApi.getRequests("GET /reports")).toEqual([]);
  });

  it("offers the latest period that has data", async () => {
    await renderReport(buildSalesReport({ total: "0.00", latestDataDate: "2025-11-20" }));
    expect(await screen.findByText("No data in this period")).toBeOnTheScreen();

    await pressButton("Show Q3 · FY 2025–26");

    await waitFor(() => expect(getLastQuery()).toMatchObject({ from: "2025-10-01" }));
  });
});

describe("sales", () => {
  it("shows the total, the change, and each category's value and share", async () => {
    const comparison = { ...Q1, total: "1", changePercent: 8.4, isPartial: false };
    await renderReport(buildSalesReport({ comparison }));

    expect(await screen.findByText("₹4.82 Cr")).toBeOnTheScreen();
    expect(screen.getByText("₹4,82,00,000.50")).toBeOnTheScreen();
    expect(screen.getByLabelText("Up 8.4% on Q4")).toBeOnTheScreen();
    expect(screen.getByLabelText("Hair care, ₹3,61,50,000.50, 75.0%")).toBeOnTheScreen();
  });

  it("names the days that an unfinished period is compared with", async () => {
    const dates = { from: "2026-01-01", to: "2026-01-10" };
    const comparison = { ...dates, total: "1", changePercent: 5, isPartial: true };
    await renderReport(buildSalesReport({ comparison }));

    expect(await screen.findByText(/^10 days so far, compared with 1.*10 Jan/)).toBeOnTheScreen();
  });

  it("opens the records of a category that the chart groups as Other", async () => {
    const slices = [buildSlice("Hair care"), buildSlice("Combs", { isGrouped: true })];
    await renderReport(buildSalesReport({ slices }));

    await pressButton(/^Combs/);

    expect(getPathname()).toBe("/reports/records");
    expect(getSearchParams()).toMatchObject({ category: "Combs", ...Q1 });
  });

  it("says that a repeated file is left out, and opens it", async () => {
    await renderReport(buildSalesReport({ leftOutFiles: [{ id: "f2", fileName: "June.xlsx" }] }));
    expect(await screen.findByText("June.xlsx is left out")).toBeOnTheScreen();

    await pressButton("Review file");

    expect(getPathname()).toBe("/files/f2");
  });
});

describe("counterfeit", () => {
  it("shows each zone's risk level", async () => {
    await renderReport(buildCounterfeitReport());

    expect(await screen.findByLabelText("West, 6, 75.0%, risk medium")).toBeOnTheScreen();
  });

  it("requests the chart again when dismissed reports are hidden", async () => {
    await renderReport(buildCounterfeitReport());

    fireEvent(screen.getByLabelText("Hide dismissed"), "valueChange", true);

    await waitFor(() => expect(getLastQuery()).toMatchObject({ hideDismissed: "true" }));
  });

  it("keeps the chart in place while the filtered report loads", async () => {
    await renderReport(buildCounterfeitReport());
    await screen.findByLabelText(/^West, 6/);
    fakeApi.on("GET /reports", stallRequest);

    fireEvent(screen.getByLabelText("Hide dismissed"), "valueChange", true);

    await waitFor(() => expect(getLastQuery()).toMatchObject({ hideDismissed: "true" }));
    expect(screen.getByLabelText(/^West, 6/)).toBeOnTheScreen();
  });

  it.each([
    [/^West, 6/, "/alerts/list", { zone: "West" }],
    [/3 reports from outside India/, "/alerts/list", { outsideIndia: "true" }],
    [/See it on the Zone map/, "/map", {}],
  ])("passes the period and filter on from %s", async (name, pathname, params) => {
    await renderReport(buildCounterfeitReport({ outsideIndiaCount: 3 }), { hideDismissed: "true" });

    await pressButton(name);

    expect(getPathname()).toBe(pathname);
    expect(getSearchParams()).toMatchObject({ ...params, ...Q1, hideDismissed: "true" });
  });

  it("shows zone rates with the state coverage, and none on too few units", async () => {
    await renderReport(buildCounterfeitReport());

    expect(await screen.findByLabelText("12.5 per lakh units")).toBeOnTheScreen();
    expect(screen.getByText("Too few units")).toBeOnTheScreen();
    expect(screen.getByText(/82.0% of this period’s sales rows have a state/)).toBeOnTheScreen();
  });

  it("asks for a State column when no sale has a state", async () => {
    await renderReport(buildCounterfeitReport({ stateCoverage: 0 }));

    expect(await screen.findByText(/Zone rates need a State column/)).toBeOnTheScreen();
  });

  it("says when the sales cover only part of the period", async () => {
    await renderReport(buildCounterfeitReport({ partialSalesDates: { ...Q1, to: "2026-05-31" } }));

    expect(await screen.findByText(/Your sales cover 1 Apr.*31 May 2026/)).toBeOnTheScreen();
  });

  it("shows rates by product", async () => {
    await renderReport(buildCounterfeitReport());

    fireEvent.press(await screen.findByRole("tab", { name: "By product" }));

    expect(screen.getByText("Amla Hair Oil")).toBeOnTheScreen();
    expect(screen.getByLabelText("20.0 per lakh units")).toBeOnTheScreen();
  });
});

it("loads the report on Retry after a failure", async () => {
  fakeApi.on("GET /reports", apiError(500, "internal_error"));
  await renderScreen(<ReportsScreen />, { params: SALES_Q1 });
  await screen.findByText("Couldn’t load the report");
  fakeApi.on("GET /reports", buildSalesReport());

  await pressButton("Retry");

  expect(await screen.findByText("₹4.82 Cr")).toBeOnTheScreen();
});

it("reopens the last report offline, with Download and Email disabled", async () => {
  const query = { ...COUNTERFEIT_Q1, hideDismissed: false };
  queryClient.setQueryData(getReportQueryKey({ query }), buildCounterfeitReport());
  fakeApi.disconnect();

  await renderScreen(<ReportsScreen />, { isOffline: true });

  expect(screen.getByLabelText(/^West, 6/)).toBeOnTheScreen();
  expect(getButton("Download")).toBeDisabled();
  expect(getButton("Email")).toBeDisabled();
});
