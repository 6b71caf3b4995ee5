import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { invalidateTags, QueryBanner, QueryView, useIsOffline, usePullToRefresh } from "@/api";
import type { AlertResponse } from "@/api/generated";
import { getAlertOptions } from "@/api/generated/@tanstack/react-query.gen";
import { RoundButton, Screen, ScreenHeader, useDiscardPrompt } from "@/components";
import { AlertChecksCard } from "@/features/checks/AlertChecksCard";
import { AlertEvidenceSheet } from "@/features/evidence/AlertEvidenceSheet";
import { useIsAdmin } from "@/features/session";
import { AlertDetailSkeleton } from "./detail/AlertDetailSkeleton";
import { AlertFacts } from "./detail/AlertFacts";
import { AlertHistory } from "./detail/AlertHistory";
import { AlertLocation } from "./detail/AlertLocation";
import { AlertPhoto } from "./detail/AlertPhoto";
import { AlertSummary } from "./detail/AlertSummary";
import { StatusButtons } from "./detail/StatusButtons";
import { type TriageAction, TriageSheet } from "./detail/TriageSheet";
import { useSetAlertRead } from "./queries";

const ERROR_MESSAGES = {
  not_found: "This report isn’t one of your brand’s.",
  validation_failed: "This link doesn’t lead to a report.",
};

export function AlertDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A tapped notification can change the id of this screen, and a draft note must not follow it.
  return <AlertDetail key={id} alertId={id} />;
}

function AlertDetail({ alertId }: { alertId: string }) {
  const [triageAction, setTriageAction] = useState<TriageAction | null>(null);
  const [note, setNote] = useState("");
  const [isEvidenceSheetVisible, setIsEvidenceSheetVisible] = useState(false);
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const query = useQuery(getAlertOptions({ path: { alert_id: alertId } }));
  const pullToRefresh = usePullToRefresh(() => invalidateTags("alerts", "hotspots"));
  const { discardPrompt } = useDiscardPrompt(note.trim() !== "");
  useMarkReadOnOpen(query.data, isOffline);

  const editableAlert = isAdmin ? query.data : undefined;
  const evidenceButton = editableAlert && (
    <RoundButton
      icon="share-outline"
      label="Export evidence"
      isDisabled={isOffline}
      onPress={() => setIsEvidenceSheetVisible(true)}
    />
  );
  const noteAction = editableAlert && {
    label: "Add a note",
    isDisabled: isOffline,
    onPress: () => setTriageAction("note"),
  };
  const statusButtons = editableAlert && (
    <StatusButtons
      status={editableAlert.status}
      isDisabled={isOffline}
      onSelect={setTriageAction}
    />
  );

  return (
    <Screen
      layout="scroll"
      header={<ScreenHeader title="Report" onBack={router.back} right={evidenceButton} />}
      banner={<QueryBanner query={query} />}
      footer={statusButtons}
      {...pullToRefresh}
    >
      <QueryView
        query={query}
        skeleton={<AlertDetailSkeleton />}
        errorTitle="Couldn’t load this report"
        errorMessages={ERROR_MESSAGES}
      >
        {(alert) => (
          <>
            <AlertPhoto alert={alert} />
            <AlertSummary alert={alert} />
            <AlertChecksCard alertId={alertId} />
            <AlertFacts alert={alert} />
            <AlertHistory alert={alert} action={noteAction} />
            <AlertLocation alert={alert} />
          </>
        )}
      </QueryView>
      {isAdmin && (
        <>
          <TriageSheet
            alertId={alertId}
            action={triageAction}
            note={note}
            onChangeNote={setNote}
            onClose={() => setTriageAction(null)}
          />
          <AlertEvidenceSheet
            alertId={alertId}
            isVisible={isEvidenceSheetVisible}
            onClose={() => setIsEvidenceSheetVisible(false)}
          />
        </>
      )}
      {discardPrompt}
    </Screen>
  );
}

function useMarkReadOnOpen(alert: AlertResponse | undefined, isOffline: boolean) {
  const { mutate } = useSetAlertRead();
  const unreadAlertId = alert && !alert.read ? alert.id : null;

  useEffect(() => {
    if (unreadAlertId && !isOffline) {
      mutate({ path: { alert_id: unreadAlertId }, body: { read: true } });
    }
  }, [unreadAlertId, isOffline, mutate]);
}
