import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { playHaptic } from "../haptics";
import type { IconName } from "../Icon";

export type ToastOptions = {
  message: string;
  title?: string;
  tone?: "success" | "error" | "info";
  icon?: IconName;
  onPress?: () => void;
};

export type ToastEntry = ToastOptions & { id: number };

export const useToastStore = create<{ toast: ToastEntry | null }>(() => ({ toast: null }));

let lastToastId = 0;

/** Shows a toast in place of the current one, and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  const { title, message, tone = "success" } = options;
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId } });
  playHaptic(tone === "success" ? "success" : "warning");
  AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
