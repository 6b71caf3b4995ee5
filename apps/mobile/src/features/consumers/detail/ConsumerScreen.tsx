import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { invalidateTags, isNotFound, QueryBanner, QueryView, usePullToRefresh } from "@/api";
import { Screen, ScreenHeader, Skeleton, SkeletonGroup, SkeletonList } from "@/components";
import { useIsAdmin } from "@/features/session";
import { radii, sizes, spacing } from "@/theme";
import { useRouteConsumer } from "../useRouteConsumer";
import { ConsumerActions } from "./ConsumerActions";
import { ConsumerFacts } from "./ConsumerFacts";
import { ConsumerProfile } from "./ConsumerProfile";
import { LinkedReports } from "./LinkedReports";

export function ConsumerScreen() {
  const isAdmin = useIsAdmin();
  const query = useRouteConsumer();
  const isDeleted = isNotFound(query.error);

  return (
    <Screen
      layout="scroll"
      header={<ScreenHeader title="Consumer" onBack={router.back} />}
      banner={<QueryBanner query={query} />}
      footer={isAdmin && query.data && !isDeleted && <ConsumerActions consumer={query.data} />}
      {...usePullToRefresh(() => invalidateTags("consumers", "alerts"))}
    >
      <QueryView
        query={query}
        skeleton={<ConsumerSkeleton />}
        errorTitle="Couldn’t load this consumer"
      >
        {(consumer) => (
          <>
            <ConsumerProfile consumer={consumer} />
            <ConsumerFacts consumer={consumer} />
            <LinkedReports consumer={consumer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ConsumerSkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} leadingSize={64} />
      <SkeletonGroup style={styles.cards}>
        <Skeleton height={sizes.control} radius={radii.lg} />
        <Skeleton height={66} radius={radii.lg} />
        <Skeleton height={360} radius={radii.lg} />
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
