import { useState } from "react";
import { Button, Sheet, SwitchRow } from "@/components";
import { PeriodPicker } from "@/features/reports/PeriodPicker";
import { type Period, validateRange } from "@/lib/periods";

export type MapSelection = { period: Period; hideDismissed: boolean };

type Props = {
  isVisible: boolean;
  selection: MapSelection;
  onChange: (selection: MapSelection) => void;
  onClose: () => void;
};

/** Edits a draft, so that the map never receives a half-entered custom range. */
export function MapFilterSheet({ isVisible, selection, onChange, onClose }: Props) {
  const [editedSelection, setEditedSelection] = useState<MapSelection | null>(null);
  const draft = editedSelection ?? selection;

  function closeSheet() {
    setEditedSelection(null);
    onClose();
  }

  function applyDraft() {
    onChange(draft);
    closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Period"
      footer={
        <Button
          label="Show on map"
          isFlexible
          isDisabled={validateRange(draft.period) !== null}
          onPress={applyDraft}
        />
      }
    >
      <PeriodPicker
        period={draft.period}
        onChange={(period) => setEditedSelection({ ...draft, period })}
      />
      <SwitchRow
        title="Hide dismissed"
        subtitle="Leave them out of counts and markers"
        value={draft.hideDismissed}
        onValueChange={(hideDismissed) => setEditedSelection({ ...draft, hideDismissed })}
      />
    </Sheet>
  );
}
