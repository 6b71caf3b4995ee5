import type { ReportExportResponse } from "@/api/generated";
import { Badge, IconTile, ListRow } from "@/components";
import { formatDateTime } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { formatExportTitle, getExportKind } from "./exportKinds";

function findBadge({ status, unsentTo }: ReportExportResponse) {
  if (status === "pending") return { label: "Preparing", tone: "info" } as const;
  if (status === "failed") return { label: "Failed", tone: "danger" } as const;
  return unsentTo.length > 0 ? ({ label: "Not sent", tone: "warning" } as const) : null;
}

function describeRecipients([first, ...others]: string[]): string | null {
  if (!first) return null;
  return others.length > 0 ? `Sent to ${first} and ${others.length} more` : `Sent to ${first}`;
}

type Props = { reportExport: ReportExportResponse; onPress: () => void };

export function ExportRow({ reportExport, onPress }: Props) {
  const { label, icon } = getExportKind(reportExport);
  const badge = findBadge(reportExport);
  const lines = [
    joinFacts(label, formatDateTime(reportExport.createdAt)),
    describeRecipients(reportExport.sentTo),
  ];
  return (
    <ListRow
      title={formatExportTitle(reportExport)}
      subtitle={lines.filter(Boolean).join("\n")}
      subtitleLines={4}
      leading={<IconTile icon={icon} tone="accent" />}
      trailing={badge && <Badge {...badge} />}
      onPress={onPress}
    />
  );
}
