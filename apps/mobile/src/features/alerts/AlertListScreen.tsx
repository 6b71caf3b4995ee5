import { router, Stack, useLocalSearchParams } from "expo-router";
import { QueryBanner } from "@/api";
import { EmptyState, Screen, ScreenHeader, Text } from "@/components";
import { formatDateRange } from "@/lib/dates";
import { formatCount, joinFacts } from "@/lib/text";
import { AlertFeed } from "./feed/AlertFeed";
import { listParamsSchema } from "./listParams";
import { useAlertList } from "./queries";

/** The reports behind a zone, a map marker, a slice of a chart or a consumer. */
export function AlertListScreen() {
  const { title = "Reports", zone, ...query } = listParamsSchema.parse(useLocalSearchParams());
  const list = useAlertList({ ...query, zone: zone && [zone] });
  const period = query.from && query.to && formatDateRange(query.from, query.to);
  const summary = joinFacts(
    list.items?.length && !list.hasNextPage ? formatCount(list.items.length, "report") : null,
    period,
    query.hideDismissed ? "Dismissed hidden" : null,
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner query={list} />}
    >
      {/* From iOS 26 a swipe right anywhere would go back instead of marking the row read. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <AlertFeed
        list={list}
        header={
          <Text variant="secondary" tone="muted">
            {summary}
          </Text>
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No reports"
            message={
              period
                ? "No counterfeit was reported here in this period."
                : "No counterfeit was reported here."
            }
          />
        }
      />
    </Screen>
  );
}
