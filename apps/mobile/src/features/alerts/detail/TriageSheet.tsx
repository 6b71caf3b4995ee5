import { getErrorMessage, useIsOffline } from "@/api";
import type { AlertStatus } from "@/api/generated";
import { Button, Notice, Sheet } from "@/components";
import { STATUS_DISPLAYS } from "../alertStatuses";
import { isNoteTooLong, NoteField } from "../NoteField";
import { useTriageAlert } from "../queries";

/** A status to set, or "note" to leave the status as it is. */
export type TriageAction = AlertStatus | "note";

type Props = {
  alertId: string;
  /** Null hides the sheet. */
  action: TriageAction | null;
  /** Held by the screen, so that closing the sheet loses no text. */
  note: string;
  onChangeNote: (note: string) => void;
  onClose: () => void;
};

export function TriageSheet({ alertId, action, note, onChangeNote, onClose }: Props) {
  const triageAlert = useTriageAlert();
  const isOffline = useIsOffline();
  const status = action === "note" ? null : action;

  function closeSheet() {
    if (triageAlert.isError) triageAlert.reset();
    onClose();
  }

  function saveChange() {
    const onSuccess = () => {
      onChangeNote("");
      onClose();
    };
    triageAlert.mutate({ path: { alert_id: alertId }, body: { status, note } }, { onSuccess });
  }

  return (
    <Sheet
      isVisible={action !== null}
      onClose={closeSheet}
      title={status ? `${STATUS_DISPLAYS[status].actionLabel} this report` : "Add a note"}
      footer={
        <Button
          label={status ? `Mark as ${STATUS_DISPLAYS[status].label.toLowerCase()}` : "Add note"}
          isFlexible
          isBusy={triageAlert.isPending}
          isDisabled={isOffline || isNoteTooLong(note) || (!status && note.trim() === "")}
          onPress={saveChange}
        />
      }
    >
      <NoteField
        label={status ? "Note (optional)" : "Note"}
        value={note}
        onChangeText={onChangeNote}
      />
      {triageAlert.isError && (
        <Notice tone="danger" title="Not saved" message={getErrorMessage(triageAlert.error)} />
      )}
    </Sheet>
  );
}
