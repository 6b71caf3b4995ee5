import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, motion, radii, sizes, spacing } from "@/theme";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { playHaptic } from "./haptics";
import { Notice } from "./Notice";
import { Overlay } from "./overlay/Overlay";
import { useOverlayProgress } from "./overlay/OverlayLayer";
import { Text } from "./Text";
import { TextField } from "./TextField";

const MAX_WIDTH = 400;
const ENTRY_SCALE = motion.pressedScale;

type PanelProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  /** Text that the user must type before confirming. */
  confirmationText?: string;
  children?: ReactNode;
};

export function ConfirmDialog({ isVisible, ...props }: PanelProps & { isVisible: boolean }) {
  function cancelUnlessBusy() {
    if (!props.isBusy) props.onCancel();
  }

  return (
    <Overlay isVisible={isVisible} onClose={cancelUnlessBusy}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
  isDisabled,
  error,
  confirmationText,
  children,
}: PanelProps) {
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState("");
  const progress = useOverlayProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: ENTRY_SCALE + (1 - ENTRY_SCALE) * progress.get() }],
  }));

  useEffect(() => {
    if (isDestructive) playHaptic("warning");
  }, [isDestructive]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, { marginBottom: insets.bottom + spacing.lg }, animatedStyle]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
          {children}
          {confirmationText ? (
            <TextField
              label={`Type ${confirmationText} to confirm`}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="none"
              autoCorrect={false}
            />
          ) : null}
          {error ? <Notice tone="danger" message={error} /> : null}
        </ScrollView>
        <ButtonRow>
          <Button
            variant="outlined"
            label={cancelLabel}
            onPress={onCancel}
            isDisabled={isBusy}
            isFlexible
          />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={onConfirm}
            isBusy={isBusy}
            isDisabled={isDisabled || typedText.trim() !== (confirmationText ?? "")}
            isFlexible
          />
        </ButtonRow>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    gap: spacing.xl,
    marginTop: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md },
});
