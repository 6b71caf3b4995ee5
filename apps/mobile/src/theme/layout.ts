export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radii = { sm: 6, md: 10, lg: 16, xl: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  roundButton: 40,
  chip: 36,
  header: 56,
  border: 1,
} as const;

export const opacities = { disabled: 0.45, pressed: 0.8 } as const;

export const motion = {
  pressedScale: 0.97,
  spring: { damping: 18, stiffness: 320, mass: 0.6 },
  entryDurationMs: 220,
  entryOffset: 8,
  overlayDurationMs: 220,
  pulseDurationMs: 800,
} as const;
