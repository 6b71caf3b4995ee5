import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/theme";

type Props = {
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapping?: boolean;
  /** Set inside a parent that has gutters, so that chips still scroll to the screen's edge. */
  isInset?: boolean;
  children: ReactNode;
};

export function ChipRow({ isWrapping, isInset, children }: Props) {
  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInset && styles.inset]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  inset: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  // The vertical padding keeps each chip's hit slop inside the scroll view's bounds.
  scrollContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
