import type { AlertStatus } from "@/api/generated";
import { Chip, ChipRow } from "@/components";
import { joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { ALERT_STATUSES, STATUS_DISPLAYS } from "../alertStatuses";
import { formatUnreadCount } from "../alertText";
import { EMPTY_FILTER, type FeedFilter, isFilterApplied, toggleValue } from "./feedFilter";

type Props = { filter: FeedFilter; unreadCount: number; onChange: (filter: FeedFilter) => void };

export function FilterChips({ filter, unreadCount, onChange }: Props) {
  // One tap switches status here; the filter sheet combines several.
  function selectStatus(status: AlertStatus) {
    const isSelected = filter.statuses.includes(status);
    onChange({ ...filter, statuses: isSelected ? toggleValue(filter.statuses, status) : [status] });
  }

  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={!isFilterApplied(filter)}
        onPress={() => onChange(EMPTY_FILTER)}
      />
      {filter.zones.map((zone) => (
        <Chip
          key={formatZone(zone)}
          label={formatZone(zone)}
          isSelected
          onRemove={() => onChange({ ...filter, zones: toggleValue(filter.zones, zone) })}
        />
      ))}
      <Chip
        label={joinFacts("Unread", unreadCount > 0 ? formatUnreadCount(unreadCount) : null)}
        isSelected={filter.isUnreadOnly}
        onPress={() => onChange({ ...filter, isUnreadOnly: !filter.isUnreadOnly })}
      />
      {ALERT_STATUSES.map((status) => (
        <Chip
          key={status}
          label={STATUS_DISPLAYS[status].label}
          isSelected={filter.statuses.includes(status)}
          onPress={() => selectStatus(status)}
        />
      ))}
    </ChipRow>
  );
}
