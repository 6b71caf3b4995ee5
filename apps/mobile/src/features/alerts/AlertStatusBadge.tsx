import type { AlertStatus } from "@/api/generated";
import { Badge } from "@/components";
import { STATUS_DISPLAYS } from "./alertStatuses";

export function AlertStatusBadge({ status }: { status: AlertStatus }) {
  const { label, tone } = STATUS_DISPLAYS[status];
  return <Badge label={label} tone={tone} />;
}
