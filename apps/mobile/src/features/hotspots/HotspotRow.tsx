import { router } from "expo-router";
import type { HotspotResponse } from "@/api/generated";
import { Badge, IconTile, ListRow } from "@/components";
import type { DateRange } from "@/lib/periods";
import { formatHotspotName, formatHotspotSize } from "./hotspotText";

type Props = { hotspot: HotspotResponse; range: DateRange };

export function HotspotRow({ hotspot, range }: Props) {
  return (
    <ListRow
      title={formatHotspotName(hotspot)}
      subtitle={[formatHotspotSize(hotspot), hotspot.topProduct].filter(Boolean).join("\n")}
      subtitleLines={3}
      leading={<IconTile icon="flame-outline" tone={hotspot.isIncreasing ? "danger" : "warning"} />}
      trailing={hotspot.isIncreasing && <Badge label="Rising" tone="danger" />}
      onPress={() =>
        router.navigate({ pathname: "/hotspots/[id]", params: { id: hotspot.id, ...range } })
      }
    />
  );
}
