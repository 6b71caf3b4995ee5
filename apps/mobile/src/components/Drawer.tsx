import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "@/theme";
import { Overlay } from "./overlay/Overlay";
import { useOverlayProgress } from "./overlay/OverlayLayer";
import { useDismissGesture } from "./overlay/useDismissGesture";
import { RoundButton } from "./RoundButton";

const MAX_WIDTH = 320;

type PanelProps = { onClose: () => void; label: string; children: ReactNode };

export function Drawer({ isVisible, ...props }: PanelProps & { isVisible: boolean }) {
  return (
    <Overlay isVisible={isVisible} onClose={props.onClose}>
      <DrawerPanel {...props} />
    </Overlay>
  );
}

function DrawerPanel({ onClose, label, children }: PanelProps) {
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const { gesture, dragDistance } = useDismissGesture("left", onClose);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * MAX_WIDTH - dragDistance.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        role="dialog"
        aria-label={label}
        style={[
          styles.panel,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
          animatedStyle,
        ]}
      >
        <View style={styles.header}>
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: "82%",
    maxWidth: MAX_WIDTH,
    borderRightWidth: sizes.border,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { height: sizes.header, justifyContent: "center", paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
