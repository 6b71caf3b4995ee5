export const colors = {
  page: "#0C0E10",
  card: "#161A1F",
  raised: "#1E242B",
  inset: "#08090B",
  border: "#242A32",
  borderStrong: "#323A45",
  text: "#F2F4F5",
  textSecondary: "#C2C9D0",
  textMuted: "#939CA6",
  accent: "#14C4A6",
  onAccent: "#0A1F14",
  link: "#4FA4FF",
  caution: "#E9D25A",
  warning: "#F0A04B",
  danger: "#FF7070",
  inactive: "#3A434F",
  backdrop: "#000000B3",
} as const;

export const accentGradient = {
  colors: [colors.accent, "#21B5A6", "#3D9BFF"],
  locations: [0, 0.5, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

/** Returns `color`, given as #RRGGBB, with an alpha channel of `opacity` (0 to 1). */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, "0")}`;
}

function createTone(foreground: string) {
  return { foreground, background: withOpacity(foreground, 0.13) };
}

/** Foreground and tinted background pairs for badges, notices and icon tiles. */
export const tones = {
  neutral: createTone(colors.textMuted),
  accent: createTone(colors.accent),
  info: createTone(colors.link),
  caution: createTone(colors.caution),
  warning: createTone(colors.warning),
  danger: createTone(colors.danger),
} as const;

export type Tone = keyof typeof tones;

export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  accent: colors.accent,
  link: colors.link,
  caution: colors.caution,
  warning: colors.warning,
  danger: colors.danger,
  onAccent: colors.onAccent,
} as const;

export type TextTone = keyof typeof textColors;

export const chartColors = [
  colors.accent,
  colors.link,
  colors.warning,
  "#F58BA8",
  "#B5D96B",
  "#7FDBF0",
] as const;

export const zoneColors = {
  North: chartColors[0],
  South: chartColors[1],
  East: chartColors[2],
  West: chartColors[3],
  Central: chartColors[4],
  NorthEast: chartColors[5],
} as const;

export const riskColors = {
  none: colors.inactive,
  low: colors.caution,
  medium: colors.warning,
  high: colors.danger,
} as const;

export const riskTones = {
  none: "neutral",
  low: "caution",
  medium: "warning",
  high: "danger",
} as const satisfies Record<keyof typeof riskColors, Tone>;
