import { type ReactNode, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "@/theme";
import { ButtonRow } from "./ButtonRow";
import { FadeIn } from "./FadeIn";
import { RefreshIndicator } from "./RefreshIndicator";

type Props = {
  header?: ReactNode;
  banner?: ReactNode;
  /** Buttons for the action bar at the bottom. */
  footer?: ReactNode;
  /** "fixed" leaves scrolling and padding to the children; "form" scrolls clear of the keyboard. */
  layout?: "fixed" | "scroll" | "form";
  /** Set on tab screens, where the tab bar takes the bottom inset. */
  isTab?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Screen({
  header,
  banner,
  footer,
  layout = "fixed",
  isTab = false,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : footerInset;

  const scrollProps = {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [
      styles.scrollContent,
      { paddingBottom: contentInset + spacing.xl },
      contentStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshIndicator refreshing={isRefreshing} onRefresh={onRefresh} />
    ),
  } satisfies ScrollView["props"];

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {banner}
      <FadeIn style={styles.content}>
        {layout === "fixed" && (
          <View style={[styles.content, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {layout === "scroll" && <ScrollView {...scrollProps}>{children}</ScrollView>}
        {layout === "form" && (
          <KeyboardAwareScrollView {...scrollProps} bottomOffset={footerHeight + spacing.xxl}>
            {children}
          </KeyboardAwareScrollView>
        )}
      </FadeIn>
      {footer ? (
        <KeyboardStickyView enabled={layout === "form"} offset={{ opened: footerInset }}>
          <ButtonRow
            style={[styles.footer, { paddingBottom: footerInset + spacing.md }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - footerInset)}
          >
            {footer}
          </ButtonRow>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
});
