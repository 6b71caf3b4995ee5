export const ZONES = ["North", "South", "East", "West", "Central", "NorthEast"] as const;

export type Zone = (typeof ZONES)[number];

const RISK_LEVEL_LABELS = { none: "None", low: "Low", medium: "Medium", high: "High" } as const;

export type RiskLevel = keyof typeof RISK_LEVEL_LABELS;

export function isZone(value: unknown): value is Zone {
  return ZONES.some((zone) => zone === value);
}

/** The label of `zone`; a counterfeit report has none when it was made outside India. */
export function formatZone(zone: Zone | null | undefined): string {
  if (!zone) return "Outside India";
  return zone === "NorthEast" ? "North-East" : zone;
}

/** "South zone" or "Outside India". */
export function formatZoneTitle(zone: Zone | null): string {
  return zone ? `${formatZone(zone)} zone` : formatZone(null);
}

export function formatRiskLevel(riskLevel: RiskLevel): string {
  return RISK_LEVEL_LABELS[riskLevel];
}
