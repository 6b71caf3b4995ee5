import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import { isNotFound, QueryBanner, QueryFallback } from "@/api";
import { Screen, ScreenHeader, Skeleton, SkeletonGroup, SkeletonList } from "@/components";
import { radii, sizes, spacing } from "@/theme";
import { FileDetail } from "./detail/FileDetail";
import { useFile } from "./queries";

const TILE_HEIGHT = 68;

export function FileDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFile(id);
  if (query.data && !isNotFound(query.error)) {
    return <FileDetail file={query.data} banner={<QueryBanner query={query} />} />;
  }
  return (
    <Screen layout="scroll" header={<ScreenHeader title="File" onBack={router.back} />}>
      <QueryFallback
        query={query}
        skeleton={<FileDetailSkeleton />}
        errorTitle="Couldn’t load this file"
        errorMessages={{ not_found: "This file has been deleted or replaced." }}
      />
    </Screen>
  );
}

function FileDetailSkeleton() {
  return (
    <>
      <SkeletonGroup style={styles.summary}>
        <Skeleton width="60%" />
        <Skeleton height={TILE_HEIGHT} radius={radii.lg} />
        <Skeleton height={sizes.touchTarget} radius={radii.lg} />
      </SkeletonGroup>
      <SkeletonList rowCount={7} leadingSize={0} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
