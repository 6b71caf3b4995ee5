import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { getErrorMessage, useIsOffline } from "@/api";
import type { AlertStatus } from "@/api/generated";
import { setHotspotStatusMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Button, Chip, ChipRow, Notice, Sheet, showToast, Text } from "@/components";
import { ALERT_STATUSES, STATUS_DISPLAYS } from "@/features/alerts/alertStatuses";
import { isNoteTooLong, NoteField } from "@/features/alerts/NoteField";
import { invalidateAlertQueries } from "@/features/alerts/queries";
import { formatCount } from "@/lib/text";
import { formatStatusCounts } from "../hotspotText";
import type { HotspotSheetProps } from "./sheetProps";

const ERROR_MESSAGES = {
  hotspot_changed: "The reports in this hotspot changed just now. Check them, then try again.",
};

export function HotspotStatusSheet({ hotspot, range, isVisible, onClose }: HotspotSheetProps) {
  const [status, setStatus] = useState<AlertStatus>("investigating");
  const [note, setNote] = useState("");
  const isOffline = useIsOffline();
  const statusLabel = STATUS_DISPLAYS[status].label.toLowerCase();

  const mutation = useMutation({
    ...setHotspotStatusMutation(),
    onSuccess: ({ reportCount }, { body }) => {
      const label = STATUS_DISPLAYS[body.status].label.toLowerCase();
      showToast({ message: `${formatCount(reportCount, "report")} marked as ${label}` });
    },
    onSettled: () => void invalidateAlertQueries(),
  });

  function saveStatus() {
    const body = { status, note, expectedReportCount: hotspot.reportCount };
    const onSuccess = () => {
      setNote("");
      onClose();
      if (status === "dismissed") router.back();
    };
    mutation.mutate({ path: { hotspot_id: hotspot.id }, query: range, body }, { onSuccess });
  }

  function closeSheet() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={`Set the status of ${formatCount(hotspot.reportCount, "report")}`}
      footer={
        <Button
          label={`Mark all as ${statusLabel}`}
          variant={status === "dismissed" ? "danger" : "primary"}
          onPress={saveStatus}
          isBusy={mutation.isPending}
          isDisabled={isOffline || isNoteTooLong(note)}
          isFlexible
        />
      }
    >
      {mutation.isError && (
        <Notice
          tone="danger"
          title="Not saved"
          message={getErrorMessage(mutation.error, ERROR_MESSAGES)}
        />
      )}
      <Text tone="secondary">Now {formatStatusCounts(hotspot.statusCounts)}</Text>
      <ChipRow isWrapping>
        {ALERT_STATUSES.map((option) => (
          <Chip
            key={option}
            label={STATUS_DISPLAYS[option].label}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
      {status === "dismissed" && (
        <Notice
          tone="warning"
          message="Dismissed reports form no hotspot, so this one will disappear. You can reopen them one by one in Alerts."
        />
      )}
      <NoteField label="Note (optional)" value={note} onChangeText={setNote} />
    </Sheet>
  );
}
