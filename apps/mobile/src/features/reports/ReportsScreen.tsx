import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback } from "react";
import { QueryBanner, QueryView, usePullToRefresh, useRefetchOnFocus } from "@/api";
import { getReportOptions } from "@/api/generated/@tanstack/react-query.gen";
import { RoundButton, Screen, ScreenHeader, SegmentedControl } from "@/components";
import { validateRange } from "@/lib/periods";
import { CounterfeitOptions } from "./CounterfeitOptions";
import { ReportChart, ReportChartSkeleton } from "./chart/ReportChart";
import { EmptyReport } from "./EmptyReport";
import { ExportButtons } from "./exports/ExportButtons";
import { LeftOutFilesNotice } from "./LeftOutFilesNotice";
import { OutsideIndiaRow } from "./OutsideIndiaRow";
import { PeriodPicker } from "./PeriodPicker";
import { RatesCard } from "./RatesCard";
import { hasData, REPORT_TYPE_LABELS } from "./reportText";
import { toReportQuery, useReportSelection } from "./selection";
import { useReportNavigation } from "./useReportNavigation";

const TYPE_OPTIONS = (["sales", "counterfeit"] as const).map((value) => ({
  value,
  label: REPORT_TYPE_LABELS[value],
}));

export function ReportsScreen() {
  const [selection, updateSelection] = useReportSelection();
  const { type, period, hideDismissed } = selection;
  const reportQuery = toReportQuery(selection);
  const isRangeValid = validateRange(period) === null;
  const query = useQuery({
    ...getReportOptions({ query: reportQuery }),
    enabled: isRangeValid,
    // "Hide dismissed" is below the chart, and a skeleton would move it from under the finger.
    placeholderData: (previous) =>
      previous?.type === type && previous.from === period.from && previous.to === period.to
        ? previous
        : undefined,
  });
  const { openSlice, openMap } = useReportNavigation(reportQuery);
  const { data: report, refetch } = query;

  // `refetch` would also send the request of a disabled query.
  const refreshReport = useCallback(async () => isRangeValid && refetch(), [isRangeValid, refetch]);
  useRefetchOnFocus(refreshReport);
  const isExportable = report !== undefined && hasData(report);

  return (
    <Screen
      isTab
      layout="scroll"
      {...usePullToRefresh(refreshReport)}
      header={
        <ScreenHeader
          title="Reports"
          left={
            <RoundButton
              icon="time-outline"
              label="Export history"
              onPress={() => router.navigate("/reports/history")}
            />
          }
          right={
            <RoundButton
              icon="map-outline"
              label="Zone map"
              isDisabled={!isRangeValid}
              onPress={openMap}
            />
          }
        />
      }
      banner={<QueryBanner query={query} />}
      footer={<ExportButtons query={reportQuery} isDisabled={!isExportable} />}
    >
      <SegmentedControl
        label="Report type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => updateSelection({ type: value })}
      />
      <PeriodPicker period={period} onChange={(value) => updateSelection({ period: value })}>
        {report?.type === "sales" && <LeftOutFilesNotice files={report.leftOutFiles} />}
        <QueryView
          query={query}
          skeleton={<ReportChartSkeleton />}
          errorTitle="Couldn’t load the report"
        >
          {(data) =>
            hasData(data) ? (
              <ReportChart
                report={data}
                selection={selection}
                isStale={query.isPlaceholderData}
                onOpenSlice={openSlice}
              />
            ) : (
              <EmptyReport
                report={data}
                period={period}
                onChangePeriod={(value) => updateSelection({ period: value })}
              />
            )
          }
        </QueryView>
        {report?.type === "counterfeit" && (
          <OutsideIndiaRow
            count={report.outsideIndiaCount}
            onPress={() => openSlice({ zone: null })}
          />
        )}
      </PeriodPicker>
      {type === "counterfeit" && isRangeValid && (
        <CounterfeitOptions
          hideDismissed={hideDismissed}
          onChangeHideDismissed={(value) => updateSelection({ hideDismissed: value })}
          onOpenMap={openMap}
        />
      )}
      {report?.type === "counterfeit" && isExportable && <RatesCard report={report} />}
    </Screen>
  );
}
