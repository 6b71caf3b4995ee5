import { router } from "expo-router";
import { EmptyState } from "@/components";
import { useIsAdmin } from "@/features/session";
import { formatPeriod, getPeriodContaining, type Period } from "@/lib/periods";
import type { Report } from "./reportText";

const MESSAGES = {
  sales: "None of your files has sales on these dates.",
  counterfeit: "There are no counterfeit reports from India on these dates.",
};

type Props = { report: Report; period: Period; onChangePeriod: (period: Period) => void };

export function EmptyReport({ report, period, onChangePeriod }: Props) {
  const isAdmin = useIsAdmin();

  function getAction() {
    if (report.latestDataDate) {
      const kind = period.kind === "custom" ? "month" : period.kind;
      const latestPeriod = getPeriodContaining(kind, report.latestDataDate);
      return {
        label: `Show ${formatPeriod(latestPeriod)}`,
        onPress: () => onChangePeriod(latestPeriod),
      };
    }
    if (report.type === "sales" && isAdmin) {
      return { label: "Go to Files", onPress: () => router.navigate("/files") };
    }
    return undefined;
  }

  return (
    <EmptyState
      icon="pie-chart-outline"
      title="No data in this period"
      message={MESSAGES[report.type]}
      action={getAction()}
    />
  );
}
