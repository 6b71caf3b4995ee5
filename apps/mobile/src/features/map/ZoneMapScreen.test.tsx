import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { invalidateTags } from "@/api";
import { getCurrentPeriod } from "@/lib/periods";
import { apiError, fakeApi, getPathname, getSearchParams } from "@/testing";
import { REFRESH_INTERVAL_MS } from "./queries";
import { buildZoneMap, getLastMapQuery, PERIOD, renderZoneMap } from "./testSupport";

const WEST_ROW = "West, 5 reports, risk medium";

afterEach(() => jest.useRealTimers());

describe("period", () => {
  it("is the one passed by the report", async () => {
    await renderZoneMap({ params: { ...PERIOD, hideDismissed: "true" } });

    expect(await screen.findByText("Q1 · FY 2026–27")).toBeOnTheScreen();
    expect(screen.getByText("Dismissed reports are hidden")).toBeOnTheScreen();
    expect(getLastMapQuery()).toMatchObject({ ...PERIOD, hideDismissed: "true" });
  });

  it.each([{}, { from: "soon", to: "2026-04-30" }, { from: "2026-05-01", to: "2026-04-30" }])(
    "is this month for the parameters %j",
    async (params) => {
      const { from, to } = getCurrentPeriod("month");

      await renderZoneMap({ params: params as Record<string, string> });

      await screen.findByLabelText(WEST_ROW);
      expect(getLastMapQuery()).toMatchObject({ from, to, hideDismissed: "false" });
    },
  );

  it("changes with the sheet's choices", async () => {
    await renderZoneMap();

    fireEvent.press(await screen.findByLabelText("Q1 · FY 2026–27"));
    fireEvent.press(await screen.findByText("Half-year"));
    fireEvent(screen.getByLabelText("Hide dismissed"), "valueChange", true);
    fireEvent.press(screen.getByText("Show on map"));

    await waitFor(() =>
      expect(getLastMapQuery()).toMatchObject({ to: "2026-09-30", hideDismissed: "true" }),
    );
  });
});

describe("zone panel", () => {
  it("lists the zones with most reports first", async () => {
    await renderZoneMap();

    const rows = await screen.findAllByLabelText(/, risk /);

    expect(screen.getByText("26 reports")).toBeOnTheScreen();
    expect(rows.slice(0, 3).map((row) => row.props.accessibilityLabel)).toEqual([
      "North, 21 reports, risk high",
      WEST_ROW,
      "South, 0 reports, risk none",
    ]);
  });

  it("opens a zone's reports with the map's filter", async () => {
    await renderZoneMap({ params: { ...PERIOD, hideDismissed: "true" } });

    fireEvent.press(await screen.findByLabelText(WEST_ROW));

    expect(getPathname()).toBe("/alerts/list");
    expect(getSearchParams()).toMatchObject({ ...PERIOD, zone: "West", hideDismissed: "true" });
  });

  it("gives reports outside India a row of their own", async () => {
    fakeApi.on("GET /reports/map", buildZoneMap({ outsideIndiaCount: 2 }));
    await renderZoneMap();

    fireEvent.press(await screen.findByLabelText("Outside India, 2 reports"));

    expect(getSearchParams()).toMatchObject({ outsideIndia: "true" });
  });

  it("folds away", async () => {
    await renderZoneMap();

    fireEvent.press(await screen.findByText("26 reports"));

    expect(screen.queryByLabelText(WEST_ROW)).not.toBeOnTheScreen();
  });

  it("retries after a failed load", async () => {
    fakeApi.on("GET /reports/map", apiError(500, "internal_error"));
    await renderZoneMap();
    await screen.findByText("Couldn’t load the map");

    fakeApi.on("GET /reports/map", buildZoneMap());
    fireEvent.press(screen.getByText("Retry"));

    expect(await screen.findByLabelText(WEST_ROW)).toBeOnTheScreen();
  });

  it("does not claim to be live when offline", async () => {
    await renderZoneMap({ isOffline: true });

    expect(await screen.findByText("Updated just now")).toBeOnTheScreen();
  });
});

describe("refresh", () => {
  it("happens every 60 seconds", async () => {
    jest.useFakeTimers();
    await renderZoneMap();
    await screen.findByLabelText(WEST_ROW);
    fakeApi.on("GET /reports/map", buildZoneMap({ outsideIndiaCount: 1 }));

    await act(() => jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS));

    expect(await screen.findByText("Outside India")).toBeOnTheScreen();
  });

  it("happens when an alert invalidates the reports", async () => {
    await renderZoneMap();
    await screen.findByLabelText(WEST_ROW);
    fakeApi.on("GET /reports/map", buildZoneMap({ outsideIndiaCount: 1 }));

    await act(() => invalidateTags("reports"));

    expect(await screen.findByText("Outside India")).toBeOnTheScreen();
  });
});
