import { router } from "expo-router";
import {
  ignoreNotFound,
  invalidateTags,
  useCursorList,
  useIsOffline,
  usePullToRefresh,
} from "@/api";
import { type ApiKeyResponse, revokeApiKey } from "@/api/generated";
import { listApiKeysInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Button, EmptyState, IconTile, ListRow, Text, TextButton } from "@/components";
import { useIsAdmin } from "@/features/session";
import { formatTimeAgo } from "@/lib/dates";
import { ListCard } from "../ListCard";
import { SettingsPage } from "../SettingsPage";
import { useConfirmation } from "../useConfirmation";

const PURPOSE =
  "Your consumer app’s server uses a key to send reports and consumers, and to read live offers.";

function formatKeyUsage({ keySuffix, lastUsedAt }: ApiKeyResponse): string {
  const lastUse = lastUsedAt ? `Last used ${formatTimeAgo(lastUsedAt)}` : "Never used";
  return `Key ••••${keySuffix}\n${lastUse}`;
}

export function ApiKeysScreen() {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const list = useCursorList(listApiKeysInfiniteOptions());
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const createAction = {
    label: "Create a key",
    icon: "add",
    onPress: () => router.navigate("/settings/api-keys/new"),
    isDisabled: isOffline,
  } as const;

  function confirmRevocation({ id, name }: ApiKeyResponse) {
    requestConfirmation({
      title: `Revoke ${name}?`,
      message: "Anything that uses this key stops at once, including new counterfeit reports.",
      confirmLabel: "Revoke",
      successMessage: "Key revoked",
      isDestructive: true,
      runAction: () =>
        revokeApiKey({ path: { api_key_id: id } })
          .catch(ignoreNotFound)
          .then(() => invalidateTags("api-keys")),
    });
  }

  return (
    <SettingsPage
      title="API keys"
      query={list}
      footer={isAdmin && list.items?.length !== 0 && <Button {...createAction} isFlexible />}
      {...usePullToRefresh(list.refetch)}
    >
      {Boolean(list.items?.length) && <Text tone="secondary">{PURPOSE}</Text>}
      <ListCard
        list={list}
        label="Active keys"
        errorTitle="Couldn’t load your keys"
        empty={
          <EmptyState
            icon="key-outline"
            title="No API keys yet"
            message={PURPOSE}
            action={isAdmin ? createAction : undefined}
          />
        }
        renderRow={(apiKey) => (
          <ListRow
            leading={<IconTile icon="key-outline" />}
            title={apiKey.name}
            subtitle={formatKeyUsage(apiKey)}
            subtitleLines={0}
            trailing={
              isAdmin && (
                <TextButton
                  label="Revoke"
                  accessibilityLabel={`Revoke ${apiKey.name}`}
                  tone="danger"
                  onPress={() => confirmRevocation(apiKey)}
                  isDisabled={isOffline}
                />
              )
            }
          />
        )}
      />
      {confirmationDialog}
    </SettingsPage>
  );
}
