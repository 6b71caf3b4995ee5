import type { AlertResponse } from "@/api/generated";
import { toIndiaDate } from "@/lib/indiaTime";

export type FeedRow =
  | { type: "day"; key: string; date: string }
  | { type: "alert"; key: string; alert: AlertResponse; isFirstOfDay: boolean };

/** Puts a heading before each India day's alerts. `alerts` must be sorted by time. */
export function groupAlertsByDay(alerts: readonly AlertResponse[]): FeedRow[] {
  const rows: FeedRow[] = [];
  let previousDate: string | undefined;
  for (const alert of alerts) {
    const date = toIndiaDate(alert.reportedAt);
    const isFirstOfDay = date !== previousDate;
    if (isFirstOfDay) rows.push({ type: "day", key: date, date });
    rows.push({ type: "alert", key: alert.id, alert, isFirstOfDay });
    previousDate = date;
  }
  return rows;
}
