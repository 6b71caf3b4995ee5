import { Button, Chip, ChipRow, SectionHeader, Sheet, SwitchRow } from "@/components";
import { formatZone, ZONES } from "@/lib/zones";
import { ALERT_STATUSES, STATUS_DISPLAYS } from "../alertStatuses";
import { EMPTY_FILTER, type FeedFilter, isFilterApplied, toggleValue } from "./feedFilter";

type Props = {
  isVisible: boolean;
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ isVisible, filter, onChange, onClose }: Props) {
  const footer = (
    <>
      <Button
        variant="outlined"
        label="Reset"
        isFlexible
        isDisabled={!isFilterApplied(filter)}
        onPress={() => onChange(EMPTY_FILTER)}
      />
      <Button label="Show alerts" isFlexible onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Filter alerts" footer={footer}>
      <SectionHeader variant="label" title="Status" />
      <ChipRow isWrapping>
        {ALERT_STATUSES.map((status) => (
          <Chip
            key={status}
            label={STATUS_DISPLAYS[status].label}
            isSelected={filter.statuses.includes(status)}
            onPress={() => onChange({ ...filter, statuses: toggleValue(filter.statuses, status) })}
          />
        ))}
      </ChipRow>
      <SectionHeader variant="label" title="Zone" />
      <ChipRow isWrapping>
        {[...ZONES, null].map((zone) => (
          <Chip
            key={formatZone(zone)}
            label={formatZone(zone)}
            isSelected={filter.zones.includes(zone)}
            onPress={() => onChange({ ...filter, zones: toggleValue(filter.zones, zone) })}
          />
        ))}
      </ChipRow>
      <SwitchRow
        title="Unread only"
        value={filter.isUnreadOnly}
        onValueChange={(isUnreadOnly) => onChange({ ...filter, isUnreadOnly })}
      />
    </Sheet>
  );
}
