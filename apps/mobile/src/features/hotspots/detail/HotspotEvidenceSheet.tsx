import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { AlertStatus } from "@/api/generated";
import { selectHotspotEvidenceOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Chip, ChipRow, DateRangeFields } from "@/components";
import { STATUS_DISPLAYS } from "@/features/alerts/alertStatuses";
import { EvidenceSheet } from "@/features/evidence/EvidenceSheet";
import { SelectionNotice } from "./SelectionNotice";
import type { HotspotSheetProps } from "./sheetProps";

export function HotspotEvidenceSheet({ hotspot, range, isVisible, onClose }: HotspotSheetProps) {
  const [reportedRange, setReportedRange] = useState(range);
  const [status, setStatus] = useState<AlertStatus>();
  const selection = useQuery({
    ...selectHotspotEvidenceOptions({
      path: { hotspot_id: hotspot.id },
      query: { ...range, reportedFrom: reportedRange.from, reportedTo: reportedRange.to, status },
    }),
    enabled: isVisible,
    placeholderData: keepPreviousData,
    meta: { isCachedOffline: false },
  });
  const isCurrent = selection.isSuccess && !selection.isPlaceholderData;

  return (
    <EvidenceSheet
      isVisible={isVisible}
      onClose={onClose}
      alertIds={isCurrent ? selection.data.alertIds : []}
    >
      <SelectionNotice selection={selection} />
      <DateRangeFields range={reportedRange} bounds={range} onChange={setReportedRange} />
      <ChipRow isInset>
        <Chip label="Any status" isSelected={!status} onPress={() => setStatus(undefined)} />
        {hotspot.statusCounts.map((count) => (
          <Chip
            key={count.status}
            label={STATUS_DISPLAYS[count.status].label}
            isSelected={count.status === status}
            onPress={() => setStatus(count.status)}
          />
        ))}
      </ChipRow>
    </EvidenceSheet>
  );
}
