import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api";
import type { ConsumerResponse } from "@/api/generated";
import { Avatar, Button, ButtonRow, Text } from "@/components";
import { spacing } from "@/theme";
import { formatConsumerLocation, formatOccasion } from "../consumerText";
import { createCallLink, createEmailLink, useContactLinkOpener } from "../contactLinks";
import { GreetingSheet } from "../greeting/GreetingSheet";

/** The consumer's name, next occasions and contact actions. */
export function ConsumerProfile({ consumer }: { consumer: ConsumerResponse }) {
  const { name, phone, email, canGreet, upcomingOccasions } = consumer;
  const isOffline = useIsOffline();
  const openContactLink = useContactLinkOpener();
  const [isGreeting, setIsGreeting] = useState(false);
  const location = formatConsumerLocation(consumer);

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <View style={styles.lines}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          {location !== "" && (
            <Text variant="secondary" tone="muted">
              {location}
            </Text>
          )}
          {upcomingOccasions.map((occasion) => (
            <Text key={occasion.kind} variant="secondaryStrong" tone="accent">
              {formatOccasion(occasion)}
            </Text>
          ))}
        </View>
      </View>
      {(phone || email) && (
        <ButtonRow>
          {phone && (
            <Button
              label="Call"
              icon="call-outline"
              variant="outlined"
              onPress={() => openContactLink(createCallLink(phone))}
              isFlexible
            />
          )}
          {email && (
            <Button
              label="Email"
              icon="mail-outline"
              variant="outlined"
              onPress={() => openContactLink(createEmailLink(email))}
              isFlexible
            />
          )}
          {canGreet && (
            <Button
              label="Greet"
              icon="paper-plane-outline"
              onPress={() => setIsGreeting(true)}
              // An offline copy cannot show that consent still stands.
              isDisabled={isOffline}
              isFlexible
            />
          )}
        </ButtonRow>
      )}
      <GreetingSheet
        consumer={isGreeting ? consumer : undefined}
        onClose={() => setIsGreeting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    // A long name moves below the avatar, where its words have the full width.
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  lines: { maxWidth: "100%" },
});
