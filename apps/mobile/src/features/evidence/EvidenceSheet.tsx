import { type ReactNode, useState } from "react";
import { useIsOffline } from "@/api";
import { Button, Notice, Sheet, SwitchRow, Text } from "@/components";
import { BuildingPack, ReadyPack } from "./PackStatus";
import { useEvidencePack } from "./useEvidencePack";

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** Empty while there is no valid selection. */
  alertIds: string[];
  /** Controls that choose the reports. */
  children?: ReactNode;
};

export function EvidenceSheet({ isVisible, onClose, alertIds, children }: Props) {
  const [includeReporterDetails, setIncludeReporterDetails] = useState(false);
  const { readyPack, isBuilding, isSharing, errorMessage, createPack, sharePack, resetPack } =
    useEvidencePack();
  const isOffline = useIsOffline();

  function closeSheet() {
    onClose();
    // A build goes on while the sheet is closed. A finished pack would go out of date.
    if (isBuilding) return;
    resetPack();
    setIncludeReporterDetails(false);
  }

  const footer = readyPack ? (
    <Button
      label="Share pack"
      icon="share-outline"
      onPress={() => sharePack(readyPack)}
      isBusy={isSharing}
      isDisabled={isOffline}
      isFlexible
    />
  ) : (
    <Button
      label="Create pack"
      onPress={() => createPack({ alertIds, includeReporterDetails })}
      isBusy={isBuilding}
      isDisabled={isOffline || alertIds.length === 0}
      isFlexible
    />
  );

  return (
    <Sheet isVisible={isVisible} onClose={closeSheet} title="Evidence pack" footer={footer}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isOffline && <Notice tone="warning" message="You’re offline. Reconnect to get the pack." />}
      {readyPack && <ReadyPack pack={readyPack} />}
      {isBuilding && <BuildingPack />}
      {!readyPack && !isBuilding && (
        <>
          <Text tone="secondary">
            A ZIP to hand over, with a PDF, a spreadsheet, the photos and their checksums.
          </Text>
          {children}
          <SwitchRow
            title="Include reporter details"
            subtitle="Names, contact details and the original photos"
            value={includeReporterDetails}
            onValueChange={setIncludeReporterDetails}
          />
          {includeReporterDetails && (
            <Notice
              tone="warning"
              message="Anyone who gets this pack can identify the reporters. An original photo can also reveal where it was taken."
            />
          )}
        </>
      )}
    </Sheet>
  );
}
