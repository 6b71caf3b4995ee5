import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { AlertStatus } from "@/api/generated";
import { selectHotspotEvidenceOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Chip, ChipRow, DateField } from "@/components";
import { STATUS_DISPLAYS } from "@/features/alerts/alertStatuses";
import { EvidenceSheet } from "@/features/evidence/EvidenceSheet";
import { spacing } from "@/theme";
import { SelectionNotice } from "./SelectionNotice";
import type { HotspotSheetProps } from "./sheetProps";

export function HotspotEvidenceSheet({ hotspot, range, isVisible, onClose }: HotspotSheetProps) {
  const [reportedFrom, setReportedFrom] = useState(range.from);
  const [reportedTo, setReportedTo] = useState(range.to);
  const [status, setStatus] = useState<AlertStatus>();
  const selection = useQuery({
    ...selectHotspotEvidenceOptions({
      path: { hotspot_id: hotspot.id },
      query: { ...range, reportedFrom, reportedTo, status },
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
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateField
            label="From"
            value={reportedFrom}
            minimumDate={range.from}
            maximumDate={reportedTo}
            onChange={(date) => setReportedFrom(date ?? range.from)}
          />
        </View>
        <View style={styles.date}>
          <DateField
            label="To"
            value={reportedTo}
            minimumDate={reportedFrom}
            maximumDate={range.to}
            onChange={(date) => setReportedTo(date ?? range.to)}
          />
        </View>
      </View>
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

const styles = StyleSheet.create({
  dates: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  date: { flexGrow: 1, flexBasis: 150 },
});
