import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api";
import { Dot, Text } from "@/components";
import { formatTimeAgo } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { useNow } from "@/lib/useNow";
import { colors, spacing } from "@/theme";

type Props = { updatedAt: number; hasFailed: boolean };

export function RefreshStatus({ updatedAt, hasFailed }: Props) {
  const isLive = !useIsOffline() && !hasFailed;
  const age = formatTimeAgo(updatedAt, useNow());

  return (
    <View style={styles.status}>
      <Dot color={isLive ? colors.accent : colors.warning} />
      <Text variant="secondary" tone="muted">
        {isLive ? joinFacts("Live", `updated ${age}`) : `Updated ${age}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
