import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "@/theme";
import { ButtonRow } from "./ButtonRow";
import { IconButton } from "./IconButton";
import { Overlay } from "./overlay/Overlay";
import { useOverlayProgress } from "./overlay/OverlayLayer";
import { useDismissGesture } from "./overlay/useDismissGesture";
import { Text } from "./Text";

type PanelProps = {
  onClose: () => void;
  title: string;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Keeps the sheet at its maximum height, for content whose length changes as the user types. */
  isFullHeight?: boolean;
  children?: ReactNode;
};

export function Sheet({ isVisible, ...props }: PanelProps & { isVisible: boolean }) {
  return (
    <Overlay isVisible={isVisible} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  footer,
  isScrollable = true,
  isFullHeight,
  children,
}: PanelProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useOverlayProgress();
  const { gesture, dragDistance } = useDismissGesture("down", onClose);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom + spacing.md },
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer ? <ButtonRow style={styles.footer}>{footer}</ButtonRow> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: "center",
    width: sizes.chip,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
