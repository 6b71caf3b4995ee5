import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { invalidateTags, QueryBanner, QueryView, usePullToRefresh, useRefetchOnFocus } from "@/api";
import { getDashboardOptions } from "@/api/generated/@tanstack/react-query.gen";
import { RoundButton, Screen, ScreenHeader } from "@/components";
import { HotspotsSection } from "@/features/hotspots/HotspotsSection";
import { useSession } from "@/features/session";
import { getInitials } from "@/lib/text";
import { CountTiles } from "./CountTiles";
import { DashboardDrawer } from "./DashboardDrawer";
import { DashboardSkeleton } from "./DashboardSkeleton";
import { FirstUploadPrompt } from "./FirstUploadPrompt";
import { LastUploadTile } from "./LastUploadTile";
import { RecentReportsTile } from "./RecentReportsTile";

export function DashboardScreen() {
  const { brand } = useSession();
  const [isDrawerVisible, setIsDrawerVisible] = useState(false);
  const query = useQuery(getDashboardOptions());
  // Offers start and end by the clock, with no event to announce it.
  useRefetchOnFocus(query.refetch);

  return (
    <Screen
      isTab
      layout="scroll"
      header={
        <ScreenHeader
          title="Parakh"
          isWordmark
          left={
            <RoundButton
              icon="menu-outline"
              label="Menu"
              onPress={() => setIsDrawerVisible(true)}
            />
          }
          right={
            <RoundButton
              initials={getInitials(brand.name)}
              label={`Settings for ${brand.name}`}
              onPress={() => router.navigate("/settings")}
            />
          }
        />
      }
      banner={<QueryBanner query={query} />}
      {...usePullToRefresh(() => invalidateTags("dashboard", "hotspots"))}
    >
      <QueryView
        query={query}
        skeleton={<DashboardSkeleton />}
        errorTitle="Couldn’t load your dashboard"
      >
        {(dashboard) => (
          <>
            <RecentReportsTile dashboard={dashboard} />
            <CountTiles dashboard={dashboard} />
            {dashboard.lastUpload ? (
              <LastUploadTile file={dashboard.lastUpload} />
            ) : (
              <FirstUploadPrompt />
            )}
            {(dashboard.lastUpload || dashboard.recentAlertCount > 0) && <HotspotsSection />}
          </>
        )}
      </QueryView>
      <DashboardDrawer isVisible={isDrawerVisible} onClose={() => setIsDrawerVisible(false)} />
    </Screen>
  );
}
