import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { QueryView } from "@/api";
import type { ConsumerResponse } from "@/api/generated";
import { listAlertsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { RowGroup, SectionHeader, SkeletonList, Text } from "@/components";
import { AlertRow } from "@/features/alerts/AlertRow";

const PREVIEW_COUNT = 5;

export function LinkedReports({ consumer }: { consumer: ConsumerResponse }) {
  const query = useQuery(
    listAlertsOptions({ query: { consumerId: consumer.id, limit: PREVIEW_COUNT } }),
  );

  function openAllReports() {
    const params = { title: consumer.name, consumerId: consumer.id };
    router.navigate({ pathname: "/alerts/list", params });
  }

  return (
    <View>
      <SectionHeader
        title="Counterfeit reports"
        action={query.data?.nextCursor ? { label: "See all", onPress: openAllReports } : undefined}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={2} />}
        errorTitle="Couldn’t load their reports"
      >
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">They haven’t reported a counterfeit.</Text>
          ) : (
            <RowGroup>
              {items.map((alert) => (
                <AlertRow key={alert.id} alert={alert} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </View>
  );
}
