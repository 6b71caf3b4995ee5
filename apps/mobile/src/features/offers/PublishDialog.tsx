import { useIsOffline } from "@/api";
import type { OfferResponse } from "@/api/generated";
import { ConfirmDialog } from "@/components";
import { formatDate, formatTime } from "@/lib/dates";
import { formatZone } from "@/lib/zones";

type Props = Pick<OfferResponse, "startsAt" | "zones"> & {
  isVisible: boolean;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

function describeAudience(zones: OfferResponse["zones"]): string {
  const names = zones.map(formatZone);
  const lastName = names.pop();
  if (!lastName) return "all zones";
  return names.length ? `the ${names.join(", ")} and ${lastName} zones` : `the ${lastName} zone`;
}

export function PublishDialog({ startsAt, zones, ...dialogProps }: Props) {
  const isOffline = useIsOffline();
  const audience = describeAudience(zones);
  const timing =
    Date.parse(startsAt) <= Date.now()
      ? "at once. You can withdraw a live offer, but not edit it."
      : `from ${formatTime(startsAt)} on ${formatDate(startsAt)}. You can edit it until then.`;

  return (
    <ConfirmDialog
      {...dialogProps}
      title="Publish this offer?"
      message={`Consumers in ${audience} will see it ${timing}`}
      confirmLabel="Publish"
      isDisabled={isOffline}
    />
  );
}
