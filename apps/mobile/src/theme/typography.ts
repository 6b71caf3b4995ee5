import type { TextStyle } from "react-native";

// Each weight is a family of its own: Android ignores `fontWeight` on fonts loaded at run time.
export const fonts = {
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  semibold: "IBMPlexSans_600SemiBold",
  mono: "IBMPlexMono_500Medium",
  wordmark: "Syne_700Bold",
} as const;

export const typography = {
  hero: { fontFamily: fonts.semibold, fontSize: 44, lineHeight: 48, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.3 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18, letterSpacing: -0.3 },
  wordmark: { fontFamily: fonts.wordmark, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
