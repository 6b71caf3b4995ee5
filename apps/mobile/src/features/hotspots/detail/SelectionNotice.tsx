import { getErrorMessage, type QueryState } from "@/api";
import type { EvidenceSelectionResponse } from "@/api/generated";
import { Notice } from "@/components";
import { formatCount } from "@/lib/text";

/** Says how many reports the pack will hold, or why it cannot be created. */
export function SelectionNotice({
  selection,
}: {
  selection: QueryState<EvidenceSelectionResponse>;
}) {
  if (selection.error) {
    const action = { label: "Retry", onPress: () => selection.refetch() };
    return <Notice tone="danger" message={getErrorMessage(selection.error)} action={action} />;
  }
  if (!selection.data) return <Notice tone="neutral" message="Counting the reports…" />;

  const { reportCount, maxReportCount } = selection.data;
  const reports = formatCount(reportCount, "report");
  if (reportCount === 0) {
    return <Notice tone="warning" message="No reports match. Widen the dates or the status." />;
  }
  if (reportCount > maxReportCount) {
    const message = `${reports} match, and a pack holds up to ${maxReportCount}. Narrow the dates or the status.`;
    return <Notice tone="warning" message={message} />;
  }
  return <Notice tone="accent" message={`The pack will hold ${reports}.`} />;
}
