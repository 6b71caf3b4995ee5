import { zoneColors } from "@/theme";
import { buildCounterfeitReport, buildSalesReport, buildSlice } from "../testData";
import { buildChartData } from "./chartData";

it("draws the grouped categories as one sector and lists them all", () => {
  const slices = [..."ABCDEFG"].map((label, index) => buildSlice(label, { isGrouped: index > 4 }));

  const { sectors, entries, groupedEntries } = buildChartData(buildSalesReport({ slices }));

  expect(sectors.map(({ share }) => share)).toEqual([0.1, 0.1, 0.1, 0.1, 0.1, 0.2]);
  expect(entries.map(({ label }) => label)).toEqual([..."ABCDE", "Other (2)"]);
  expect(groupedEntries.map(({ label }) => label)).toEqual([..."FG"]);
});

it("adds the grouped categories up to the paisa", () => {
  const slices = ["90071992547409.91", "0.02"].map((value) =>
    buildSlice(value, { value, isGrouped: true }),
  );

  const { entries } = buildChartData(buildSalesReport({ slices }));

  expect(entries).toMatchObject([{ valueText: "₹9,00,71,99,25,47,409.93", target: {} }]);
});

it("draws no sector for a category without value", () => {
  const slices = [buildSlice("Soap", { share: 1 }), buildSlice("Samples", { share: 0 })];

  expect(buildChartData(buildSalesReport({ slices })).sectors).toHaveLength(1);
});

it("colours a zone the same whatever its rank", () => {
  const { sectors } = buildChartData(buildCounterfeitReport());

  expect(sectors.map(({ color }) => color)).toEqual([zoneColors.West, zoneColors.NorthEast]);
});
