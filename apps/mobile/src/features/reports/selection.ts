import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { z } from "zod";
import { queryClient } from "@/api";
import type { GetReportData, ReportType } from "@/api/generated";
import { getCurrentPeriod, type Period, toPeriod } from "@/lib/periods";

export type ReportSelection = { type: ReportType; period: Period; hideDismissed: boolean };
export type ReportQuery = GetReportData["query"];

const flag = z.stringbool().catch(false);
const paramsSchema = z.object({
  type: z.enum(["sales", "counterfeit"]),
  from: z.iso.date(),
  to: z.iso.date(),
  isCustom: flag,
  hideDismissed: flag,
});

export function toReportQuery({ type, period, hideDismissed }: ReportSelection): ReportQuery {
  const { from, to } = period;
  return { type, from, to, hideDismissed: type === "counterfeit" && hideDismissed };
}

/** The report that was fetched last, which is therefore the one with an offline copy. */
function findLastSelection(): ReportSelection | undefined {
  const [lastQuery] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [{ _id: "getReport" }], predicate: ({ state }) => !!state.data })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  if (!lastQuery) return undefined;
  const [{ query }] = lastQuery.queryKey as [{ query: ReportQuery }];
  return { type: query.type, period: toPeriod(query), hideDismissed: !!query.hideDismissed };
}

function getInitialSelection(): ReportSelection {
  const period = getCurrentPeriod("quarter");
  return findLastSelection() ?? { type: "sales", period, hideDismissed: false };
}

function parseSelection(params: unknown): ReportSelection | undefined {
  const { data } = paramsSchema.safeParse(params);
  if (!data) return undefined;
  const { type, from, to, isCustom, hideDismissed } = data;
  const period: Period = isCustom ? { kind: "custom", from, to } : toPeriod({ from, to });
  return { type, period, hideDismissed };
}

/** The selection lives in the route's parameters, so another screen can link to any report. */
export function useReportSelection() {
  const params = useLocalSearchParams();
  const [initialSelection] = useState(getInitialSelection);
  const selection = parseSelection(params) ?? initialSelection;

  function updateSelection(changes: Partial<ReportSelection>) {
    const { type, period, hideDismissed } = { ...selection, ...changes };
    router.setParams({
      type,
      from: period.from,
      to: period.to,
      isCustom: String(period.kind === "custom"),
      hideDismissed: String(hideDismissed),
    });
  }

  return [selection, updateSelection] as const;
}
