import { useQuery } from "@tanstack/react-query";
import { useIsOffline } from "@/api";
import { listAlertChecksOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Card, Notice } from "@/components";
import { CheckRow } from "./CheckRow";
import { describeCheck } from "./describeCheck";

/** What the brand's files and other reports say about an alert. Empty when they say nothing. */
export function AlertChecksCard({ alertId }: { alertId: string }) {
  const query = useQuery(listAlertChecksOptions({ path: { alert_id: alertId } }));
  const isOffline = useIsOffline();
  const checks = query.data?.items;

  if (!checks && query.error && !isOffline) {
    return (
      <Notice
        tone="neutral"
        message="Couldn’t check this report against your files."
        action={{ label: "Retry", onPress: () => query.refetch(), isDisabled: query.isFetching }}
      />
    );
  }
  if (!checks?.length) return null;

  const isAboutFiles = checks.some((check) => "sku" in check || "batch" in check);
  return (
    <Card label={`Checked against your ${isAboutFiles ? "files" : "reports"}`} labelTone="warning">
      {checks.map((check) => (
        <CheckRow key={check.kind} {...describeCheck(check, alertId)} />
      ))}
    </Card>
  );
}
