import { StyleSheet, View } from "react-native";
import { Notice, OfflineBanner } from "@/components";
import { spacing } from "@/theme";
import { useIsOffline } from "../connectivity";
import { getErrorMessage, isNotFound } from "../errors";
import type { QueryState } from "./QueryView";

type QueryBannerProps = { query?: QueryState<unknown> & { isFetchNextPageError?: boolean } };

/** Says why the data on screen may be out of date: the app is offline, or a refresh failed. */
export function QueryBanner({ query }: QueryBannerProps) {
  const isOffline = useIsOffline();
  const hasData = query?.data !== undefined;

  if (isOffline) return <OfflineBanner updatedAt={(hasData && query.dataUpdatedAt) || undefined} />;
  if (!hasData || !query.error || query.isFetching) return null;
  if (query.isFetchNextPageError || isNotFound(query.error)) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title="Couldn’t refresh"
        message={getErrorMessage(query.error)}
        action={{ label: "Retry", onPress: () => query.refetch() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
