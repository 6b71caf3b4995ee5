import type { AlertStatus } from "@/api/generated";
import type { IconName } from "@/components";
import type { Tone } from "@/theme";

export const ALERT_STATUSES = ["new", "investigating", "confirmed", "dismissed"] as const;

type StatusDisplay = {
  label: string;
  /** Labels the control that sets the status. */
  actionLabel: string;
  icon: IconName;
  tone: Tone;
};

export const STATUS_DISPLAYS: Record<AlertStatus, StatusDisplay> = {
  new: { label: "New", actionLabel: "Reopen", icon: "refresh-outline", tone: "info" },
  investigating: {
    label: "Investigating",
    actionLabel: "Investigate",
    icon: "search-outline",
    tone: "warning",
  },
  confirmed: {
    label: "Confirmed",
    actionLabel: "Confirm",
    icon: "alert-circle-outline",
    tone: "danger",
  },
  dismissed: {
    label: "Dismissed",
    actionLabel: "Dismiss",
    icon: "close-circle-outline",
    tone: "neutral",
  },
};

/** The statuses that an admin is offered in each status. */
export const NEXT_STATUSES: Record<AlertStatus, readonly AlertStatus[]> = {
  new: ["dismissed", "confirmed", "investigating"],
  investigating: ["dismissed", "confirmed"],
  confirmed: ["dismissed", "investigating"],
  dismissed: ["new", "confirmed", "investigating"],
};

export function formatStatusChange(status: AlertStatus): string {
  return `Marked as ${STATUS_DISPLAYS[status].label.toLowerCase()}`;
}
