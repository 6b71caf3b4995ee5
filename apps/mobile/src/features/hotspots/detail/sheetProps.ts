import type { HotspotDetailResponse } from "@/api/generated";
import type { DateRange } from "@/lib/periods";

export type HotspotSheetProps = {
  hotspot: HotspotDetailResponse;
  range: DateRange;
  isVisible: boolean;
  onClose: () => void;
};
