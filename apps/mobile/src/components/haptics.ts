import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof HAPTICS;

export function playHaptic(kind: HapticKind): void {
  void HAPTICS[kind]();
}
