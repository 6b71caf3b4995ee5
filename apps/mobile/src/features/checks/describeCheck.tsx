import type { Href } from "expo-router";
import type { ReactNode } from "react";
import type { AlertChecksResponse } from "@/api/generated";
import { type IconName, Text } from "@/components";
import { countRangeDays } from "@/lib/periods";
import { formatCount } from "@/lib/text";
import { formatZone } from "@/lib/zones";

type AlertCheck = AlertChecksResponse["items"][number];

export type CheckDescription = { icon: IconName; statement: ReactNode; href?: Href };

function formatCodeStatement(noun: string, code: string, predicate: string) {
  return (
    <Text>
      {noun} <Text variant="mono">{code}</Text> {predicate}
    </Text>
  );
}

function joinWithAnd(names: string[]): string {
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}

export function describeCheck(check: AlertCheck, alertId: string): CheckDescription {
  switch (check.kind) {
    case "unknownSku":
      return {
        icon: "alert-circle-outline",
        statement: formatCodeStatement("SKU", check.sku, "is in none of your files"),
      };
    case "unknownBatch":
      return {
        icon: "alert-circle-outline",
        statement: formatCodeStatement("Batch", check.batch, "is in none of your files"),
      };
    case "batchSoldElsewhere":
      return {
        icon: "swap-horizontal-outline",
        statement: formatCodeStatement(
          "Batch",
          check.batch,
          `was sold only in ${joinWithAnd(check.zones.map(formatZone))}`,
        ),
      };
    case "repeatedPhoto":
      return {
        icon: "copy-outline",
        statement: `The same photo came with ${formatCount(check.reportCount, "other report")}`,
        href: `/alerts/${check.earliestAlertId}`,
      };
    case "nearbyReports": {
      const range = { from: check.firstDay, to: check.lastDay };
      const reports = formatCount(check.reportCount, "other report");
      return {
        icon: check.isHotspot ? "flame-outline" : "location-outline",
        statement: `${reports} within 5 km in ${countRangeDays(range)} days`,
        href: check.isHotspot
          ? { pathname: "/hotspots/[id]", params: { id: alertId, ...range } }
          : `/alerts/${check.nearestAlertId}`,
      };
    }
  }
}
