import { router } from "expo-router";
import { useState } from "react";
import { PagedList, QueryBanner, useCursorList } from "@/api";
import { listReportExportsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Divider, EmptyState, Screen, ScreenHeader, SkeletonList } from "@/components";
import { ExportRow } from "./exports/ExportRow";
import { ExportSheets, type VisibleSheet } from "./exports/ExportSheets";
import { POLL_INTERVAL_MS } from "./exports/useExportDownload";

export function ExportHistoryScreen() {
  const list = useCursorList(listReportExportsInfiniteOptions(), {
    refetchInterval: ({ state }) =>
      !!state.data?.pages[0]?.items.some(({ status }) => status === "pending") && POLL_INTERVAL_MS,
  });
  const [selectedId, setSelectedId] = useState<string>();
  const [visibleSheet, setVisibleSheet] = useState<VisibleSheet>(null);
  const selectedExport = list.items?.find(({ id }) => id === selectedId);

  function openExport(id: string) {
    setSelectedId(id);
    setVisibleSheet("details");
  }

  return (
    <Screen
      header={<ScreenHeader title="Export history" onBack={router.back} />}
      banner={<QueryBanner query={list} />}
    >
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ExportRow reportExport={item} onPress={() => openExport(item.id)} />
        )}
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonList />}
        errorTitle="Couldn’t load your exports"
        empty={
          <EmptyState
            icon="time-outline"
            title="No exports yet"
            message="Each report that your team downloads or emails is kept here, just as it was."
            action={{ label: "Back to Reports", onPress: router.back }}
          />
        }
      />
      {selectedExport && (
        <ExportSheets
          key={selectedExport.id}
          reportExport={selectedExport}
          visibleSheet={visibleSheet}
          onChangeSheet={setVisibleSheet}
        />
      )}
    </Screen>
  );
}
