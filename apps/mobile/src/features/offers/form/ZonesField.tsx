import { Chip, ChipRow, FieldFrame } from "@/components";
import { formatZone, ZONES, type Zone } from "@/lib/zones";

type Props = {
  /** Empty means all zones. */
  zones: readonly Zone[];
  onChange: (zones: Zone[]) => void;
};

export function ZonesField({ zones, onChange }: Props) {
  function toggleZone(toggledZone: Zone) {
    const nextZones = ZONES.filter((zone) =>
      zone === toggledZone ? !zones.includes(zone) : zones.includes(zone),
    );
    onChange(nextZones.length === ZONES.length ? [] : nextZones);
  }

  return (
    <FieldFrame label="Who sees it">
      <ChipRow isWrapping>
        <Chip label="All zones" isSelected={zones.length === 0} onPress={() => onChange([])} />
        {ZONES.map((zone) => (
          <Chip
            key={zone}
            label={formatZone(zone)}
            isSelected={zones.includes(zone)}
            onPress={() => toggleZone(zone)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
