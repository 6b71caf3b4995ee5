import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Button, Card, Notice, showToast, Text } from "@/components";
import { useServices } from "@/services";
import { spacing } from "@/theme";
import { SettingsPage } from "../SettingsPage";

export function CreatedKeyPage({ secret }: { secret: string }) {
  const { config, system } = useServices();

  async function copyKey() {
    await system.copyText(secret);
    showToast({ message: "Key copied" });
  }

  return (
    <SettingsPage
      title="Your new key"
      footer={
        <>
          <Button label="Done" variant="outlined" onPress={router.back} isFlexible />
          <Button label="Copy key" icon="copy-outline" onPress={copyKey} isFlexible />
        </>
      }
    >
      <Notice
        tone="warning"
        title="Copy it now"
        message="You won’t see this key again. If you lose it, revoke it and create another."
      />
      <Card label="API key" style={styles.card}>
        <Text variant="mono" selectable>
          {secret}
        </Text>
      </Card>
      <Card label="Server address" style={styles.card}>
        <Text variant="mono" selectable>
          {config.apiUrl}
        </Text>
      </Card>
      <Text variant="secondary" tone="muted">
        Give both to your consumer app’s developers. They send the key in the X-API-Key header, from
        their server and never from the app itself.
      </Text>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
