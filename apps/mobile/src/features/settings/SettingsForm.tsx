import type { ReactNode } from "react";
import { useIsOffline } from "@/api";
import { Button, Notice } from "@/components";
import { SettingsPage } from "./SettingsPage";

type Props = {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  errorMessage?: string | null;
  children: ReactNode;
};

export function SettingsForm({
  title,
  submitLabel,
  onSubmit,
  isSaving,
  errorMessage,
  children,
}: Props) {
  const isOffline = useIsOffline();
  return (
    <SettingsPage
      title={title}
      layout="form"
      footer={
        <Button
          label={submitLabel}
          onPress={onSubmit}
          isBusy={isSaving}
          isDisabled={isOffline}
          isFlexible
        />
      }
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {children}
    </SettingsPage>
  );
}
