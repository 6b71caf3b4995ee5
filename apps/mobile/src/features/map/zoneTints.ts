import type { RiskLevel, Zone } from "@/lib/zones";
import { riskColors, withOpacity } from "@/theme";
import { ZONE_OUTLINES, type ZoneOutline } from "./geometry/outlines";

export type ZoneRisk = { zone: Zone; riskLevel: RiskLevel };
export type TintedZone = ZoneOutline & ZoneRisk & { fillColor: string; strokeColor: string };

export const NO_ZONE_RISKS: readonly ZoneRisk[] = [];

const DRAW_ORDER: readonly RiskLevel[] = ["none", "low", "medium", "high"];

/** Returns every zone, lowest risk first, so that a shared border takes the higher risk's colour. */
export function tintZones(risks: readonly ZoneRisk[], fillOpacity: number): TintedZone[] {
  return ZONE_OUTLINES.map((outline) => {
    const riskLevel = risks.find(({ zone }) => zone === outline.zone)?.riskLevel ?? "none";
    const strokeColor = riskColors[riskLevel];
    return { ...outline, riskLevel, strokeColor, fillColor: withOpacity(strokeColor, fillOpacity) };
  }).sort(
    (first, second) => DRAW_ORDER.indexOf(first.riskLevel) - DRAW_ORDER.indexOf(second.riskLevel),
  );
}
