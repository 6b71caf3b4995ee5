import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/theme";
import { FadeIn } from "../FadeIn";
import { Toast } from "./Toast";
import { hideToast, useToastStore } from "./toastStore";

/** Sits below the header, clear of its buttons, the keyboard, the tab bar and action bars. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <FadeIn key={toast.id} style={[styles.host, { top: insets.top + sizes.header }]}>
      <Toast {...toast} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.gutter, right: spacing.gutter },
});
