import { useState } from "react";
import { useIsOffline } from "@/api";
import { Button, Chip, ChipRow, FieldFrame, Notice, Sheet, Text } from "@/components";
import { EXPORT_KINDS, type ExportKind, formatExportTitle } from "./exportKinds";
import { RecipientsField } from "./RecipientsField";
import { type EmailRequest, useReportEmail } from "./useReportEmail";

type Props = {
  /** With an `exportId` the stored export is sent; without one the user picks the attachment. */
  request: EmailRequest;
  initialAddresses?: string[];
  isVisible: boolean;
  onClose: () => void;
};

export function EmailSheet({ request, initialAddresses = [], isVisible, onClose }: Props) {
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<ExportKind>(EXPORT_KINDS[0]);
  const email = useReportEmail({ initialAddresses, isVisible, onSent: closeSheet });
  const { failure, isSending } = email;

  function closeSheet() {
    email.clearFailure();
    onClose();
  }

  function selectKind(selected: ExportKind) {
    if (selected !== kind) email.clearFailure();
    setKind(selected);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Email report"
      footer={
        <Button
          label={failure ? "Try again" : "Send"}
          icon="send-outline"
          isFlexible
          isBusy={isSending}
          isDisabled={isOffline}
          onPress={() => email.sendEmail({ ...kind.options, ...request })}
        />
      }
    >
      <Text tone="secondary">{formatExportTitle(request)}</Text>
      {failure && !isSending && (
        <Notice tone="danger" title={failure.title} message={failure.message} />
      )}
      {isOffline && !failure && (
        <Notice tone="warning" message="You’re offline. You can send once you’re back online." />
      )}
      <RecipientsField
        draft={email.draft}
        onChange={email.setDraft}
        refusedAddresses={failure?.refusedAddresses ?? []}
        isDisabled={isSending}
      />
      {!request.exportId && (
        <FieldFrame label="Attach as" hint={kind.description}>
          <ChipRow isInset>
            {EXPORT_KINDS.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                isSelected={option === kind}
                isDisabled={isSending}
                onPress={() => selectKind(option)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
    </Sheet>
  );
}
