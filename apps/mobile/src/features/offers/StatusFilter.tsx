import type { OfferStatus } from "@/api/generated";
import { Chip, ChipRow } from "@/components";
import { formatNumber } from "@/lib/numbers";
import { joinFacts } from "@/lib/text";
import { OFFER_STATUSES, STATUS_DISPLAYS } from "./offerStatus";
import { useOfferSummary } from "./queries";

type Props = { status: OfferStatus | undefined; onChange: (status?: OfferStatus) => void };

export function StatusFilter({ status, onChange }: Props) {
  const summary = useOfferSummary();
  const counts: Partial<Record<OfferStatus, number>> = {
    live: summary?.liveCount,
    scheduled: summary?.scheduledCount,
    draft: summary?.draftCount,
  };

  return (
    <ChipRow>
      <Chip label="All" isSelected={!status} onPress={() => onChange(undefined)} />
      {OFFER_STATUSES.map((option) => {
        const count = counts[option] ?? 0;
        return (
          <Chip
            key={option}
            label={joinFacts(STATUS_DISPLAYS[option].label, count > 0 && formatNumber(count))}
            isSelected={option === status}
            onPress={() => onChange(option)}
          />
        );
      })}
    </ChipRow>
  );
}
