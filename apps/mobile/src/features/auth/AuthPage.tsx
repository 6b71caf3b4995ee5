import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { type Action, BrandMark, Screen, Text, TextButton } from "@/components";
import { spacing } from "@/theme";

type Props = PropsWithChildren<{ title: string; message: string; isWordmark?: boolean }>;

/** The layout of the screens before the tabs. */
export function AuthPage({ title, message, isWordmark = false, children }: Props) {
  return (
    <Screen layout="form" contentStyle={styles.content}>
      <View style={styles.introduction}>
        <BrandMark />
        <Text role="heading" variant={isWordmark ? "wordmark" : "title"} style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

/** The buttons below an `AuthPage`'s fields. */
export function AuthActions({ children }: PropsWithChildren) {
  return <View style={styles.actions}>{children}</View>;
}

export function AuthSecondaryAction(action: Action) {
  return (
    <View style={styles.secondaryAction}>
      <TextButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  introduction: { gap: spacing.sm, marginBottom: spacing.lg },
  title: { marginTop: spacing.lg },
  actions: { gap: spacing.md, marginTop: spacing.md },
  secondaryAction: { alignItems: "center", paddingVertical: spacing.sm },
});
