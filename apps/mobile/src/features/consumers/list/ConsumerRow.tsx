import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { ConsumerResponse } from "@/api/generated";
import { Avatar, Badge, Icon, RoundButton, SpringPressable, Text } from "@/components";
import { joinFacts } from "@/lib/text";
import { spacing } from "@/theme";
import { formatOccasion, formatPhone, OCCASION_DISPLAYS } from "../consumerText";

type Props = {
  consumer: ConsumerResponse;
  /** Shows the greeting button. */
  onGreet?: () => void;
  isGreetingDisabled?: boolean;
};

function getRestriction({ consent, isMinor }: ConsumerResponse): string | null {
  if (!consent) return "No consent";
  return isMinor ? "Under 18" : null;
}

export const ConsumerRow = memo(function ConsumerRow({
  consumer,
  onGreet,
  isGreetingDisabled,
}: Props) {
  const { id, name, city, phone, email, upcomingOccasions } = consumer;
  const summary = joinFacts(city, phone ? formatPhone(phone) : email);
  const restriction = getRestriction(consumer);
  const facts = [name, summary, ...upcomingOccasions.map(formatOccasion), restriction];

  return (
    <View style={styles.row}>
      <SpringPressable
        aria-label={facts.filter(Boolean).join(", ")}
        onPress={() => router.navigate(`/consumers/${id}`)}
        style={styles.content}
      >
        <Avatar name={name} />
        <View style={styles.lines}>
          <View style={[styles.line, styles.nameLine]}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {restriction && <Badge label={restriction} />}
          </View>
          {summary !== "" && (
            <Text variant="secondary" tone="muted" numberOfLines={1}>
              {summary}
            </Text>
          )}
          {upcomingOccasions.map((occasion) => (
            <View key={occasion.kind} style={styles.line}>
              <Icon name={OCCASION_DISPLAYS[occasion.kind].icon} size={14} tone="accent" />
              <Text variant="secondaryStrong" tone="accent" style={styles.lines}>
                {formatOccasion(occasion)}
              </Text>
            </View>
          ))}
        </View>
      </SpringPressable>
      {onGreet && (
        <RoundButton
          icon="paper-plane-outline"
          label={`Greet ${name}`}
          onPress={onGreet}
          isDisabled={isGreetingDisabled}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  nameLine: { flexWrap: "wrap" },
  name: { flexGrow: 1, maxWidth: "100%" },
});
