import { describeImport, describeUnrepeatedRows } from "./fileText";
import { buildFile } from "./testData";

const skippedSheets = [{ name: "June", missingColumns: ["Price"] }];

it("counts everything that a file left unloaded", () => {
  expect(describeImport(buildFile({ errorCount: 3, skippedSheets }))).toBe(
    "97 rows · 3 errors · 1 sheet skipped",
  );
});

it("warns of the earlier file's rows that the new file lacks", () => {
  expect(describeUnrepeatedRows({ earlierFile: buildFile(), repeatedRowCount: 60 })).toBe(
    "37 rows of April.xlsx are missing or different in the new file.",
  );
});

it("gives no warning when the new file has every earlier row", () => {
  expect(describeUnrepeatedRows({ earlierFile: buildFile(), repeatedRowCount: 97 })).toBeNull();
});
