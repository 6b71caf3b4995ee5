import { buildAlert } from "../testData";
import { groupAlertsByDay } from "./dayGroups";

test("a new heading starts at midnight in India, not in UTC", () => {
  const rows = groupAlertsByDay([
    buildAlert({ id: "morning", reportedAt: "2026-03-11T03:00:00Z" }),
    buildAlert({ id: "midnight", reportedAt: "2026-03-10T18:30:00Z" }),
    buildAlert({ id: "evening", reportedAt: "2026-03-10T18:29:59Z" }),
  ]);

  expect(rows.map((row) => row.key)).toEqual([
    "2026-03-11",
    "morning",
    "midnight",
    "2026-03-10",
    "evening",
  ]);
});
