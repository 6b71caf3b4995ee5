import { useIsOffline } from "@/api";
import type { ReportExportResponse } from "@/api/generated";
import { Button, FieldFrame, KeyValueRow, Notice, RowGroup, Sheet, Text } from "@/components";
import { formatDateRange, formatDateTime } from "@/lib/dates";
import { EmailSheet } from "./EmailSheet";
import { formatExportTitle, getExportKind } from "./exportKinds";
import { MAX_RECIPIENT_COUNT } from "./recipients";
import { useExportDownload } from "./useExportDownload";

export type VisibleSheet = "details" | "email" | null;

type Props = {
  reportExport: ReportExportResponse;
  visibleSheet: VisibleSheet;
  onChangeSheet: (sheet: VisibleSheet) => void;
};

/** A past export's details, and the form that sends it again. */
export function ExportSheets({ reportExport, visibleSheet, onChangeSheet }: Props) {
  const { id, type, from, to, format, exportScope, hideDismissed } = reportExport;
  const { status, sentTo, unsentTo } = reportExport;
  const download = useExportDownload();
  const isUnavailable = useIsOffline() || status !== "ready";
  const closeSheet = () => onChangeSheet(null);

  return (
    <>
      <Sheet
        isVisible={visibleSheet === "details"}
        onClose={closeSheet}
        title={formatExportTitle(reportExport)}
        footer={
          <>
            <Button
              label="Download"
              icon="download-outline"
              variant="outlined"
              isFlexible
              isBusy={download.isPending}
              isDisabled={isUnavailable}
              onPress={() => download.mutate(reportExport)}
            />
            <Button
              label={sentTo.length + unsentTo.length > 0 ? "Send again" : "Email"}
              icon="mail-outline"
              isFlexible
              isDisabled={isUnavailable}
              onPress={() => onChangeSheet("email")}
            />
          </>
        }
      >
        {status === "pending" && <Notice message="This large file is still being prepared." />}
        {status === "failed" && (
          <Notice tone="danger" message="This file couldn’t be prepared. Export it again." />
        )}
        {unsentTo.length > 0 && (
          <Notice tone="warning" title="Not sent, try again" message={unsentTo.join(", ")} />
        )}
        <RowGroup>
          <KeyValueRow label="Period" value={formatDateRange(from, to)} />
          <KeyValueRow label="File" value={getExportKind(reportExport).label} />
          <KeyValueRow label="Figures as of" value={formatDateTime(reportExport.createdAt)} />
        </RowGroup>
        {sentTo.length > 0 && (
          <FieldFrame label="Sent to">
            <Text selectable>{sentTo.join("\n")}</Text>
          </FieldFrame>
        )}
      </Sheet>
      <EmailSheet
        request={{ type, from, to, format, exportScope, hideDismissed, exportId: id }}
        initialAddresses={unsentTo.length > 0 ? unsentTo : sentTo.slice(-MAX_RECIPIENT_COUNT)}
        isVisible={visibleSheet === "email"}
        onClose={closeSheet}
      />
    </>
  );
}
