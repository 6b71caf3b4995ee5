import { router } from "expo-router";
import { useState } from "react";
import { useIsOffline } from "@/api";
import { Avatar, Button, Card, ConfirmDialog, IconTile, ListRow, RowGroup } from "@/components";
import { NotificationPermissionPrompt } from "@/features/push/NotificationPermissionPrompt";
import { useIsAdmin, useSession, useSessionQuery, useSignOut } from "@/features/session";
import { APP_VERSION } from "./appVersion";
import { NotificationSwitch } from "./NotificationSwitch";
import { ROLE_DISPLAYS } from "./roles";
import { SettingsPage } from "./SettingsPage";

export function SettingsScreen() {
  const { user, member, brand } = useSession();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();

  return (
    <SettingsPage title="Settings" query={useSessionQuery()}>
      <Card label="Brand" padding="horizontal">
        <RowGroup>
          <ListRow
            leading={<Avatar name={brand.name} size={36} />}
            title={brand.name}
            subtitle={brand.category}
            accessibilityLabel={`Edit brand profile, ${brand.name}`}
            onPress={isAdmin ? () => router.navigate("/settings/brand") : undefined}
            isDisabled={isOffline}
          />
          <ListRow
            leading={<IconTile icon="people-outline" />}
            title="Team"
            subtitle="Members and invitations"
            onPress={() => router.navigate("/settings/team")}
          />
          <ListRow
            leading={<IconTile icon="key-outline" />}
            title="API keys"
            subtitle="Connect your consumer app"
            onPress={() => router.navigate("/settings/api-keys")}
          />
        </RowGroup>
      </Card>
      <Card label="Notifications" padding="horizontal">
        <NotificationSwitch />
      </Card>
      <NotificationPermissionPrompt />
      <Card label="Account" padding="horizontal">
        <RowGroup>
          <ListRow
            leading={<IconTile icon="person-outline" />}
            title={user.email}
            titleLines={1}
            subtitle={ROLE_DISPLAYS[member.role].label}
          />
          <ListRow
            leading={<IconTile icon="lock-closed-outline" />}
            title={user.hasPassword ? "Change password" : "Set a password"}
            onPress={() => router.navigate("/settings/password")}
            isDisabled={isOffline}
          />
          <ListRow
            leading={<IconTile icon="trash-outline" tone="danger" />}
            title="Delete account"
            onPress={() => router.navigate("/settings/delete-account")}
            isDisabled={isOffline}
          />
        </RowGroup>
      </Card>
      <Card padding="horizontal">
        <ListRow
          leading={<IconTile icon="information-circle-outline" />}
          title="About Parakh"
          subtitle={`Version ${APP_VERSION} · Data credits`}
          onPress={() => router.navigate("/settings/about")}
        />
      </Card>
      <SignOutButton />
    </SettingsPage>
  );
}

function SignOutButton() {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Alerts stop arriving on this phone, and its offline copies are erased."
        confirmLabel="Sign out"
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
