import type { AlertStatus } from "@/api/generated";
import { Button } from "@/components";
import { NEXT_STATUSES, STATUS_DISPLAYS } from "../alertStatuses";

const USUAL_NEXT_STATUSES: Partial<Record<AlertStatus, AlertStatus>> = {
  new: "investigating",
  investigating: "confirmed",
};

type Props = { status: AlertStatus; isDisabled: boolean; onSelect: (status: AlertStatus) => void };

export function StatusButtons({ status, isDisabled, onSelect }: Props) {
  return NEXT_STATUSES[status].map((nextStatus) => (
    <Button
      key={nextStatus}
      label={STATUS_DISPLAYS[nextStatus].actionLabel}
      variant={nextStatus === USUAL_NEXT_STATUSES[status] ? "primary" : "outlined"}
      isFlexible
      isDisabled={isDisabled}
      onPress={() => onSelect(nextStatus)}
    />
  ));
}
