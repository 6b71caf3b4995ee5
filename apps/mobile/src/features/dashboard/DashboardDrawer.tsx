import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Avatar, Divider, Drawer, IconTile, ListRow, RowGroup, Text } from "@/components";
import { useSession } from "@/features/session";
import { ROLE_DISPLAYS } from "@/features/settings/roles";
import { joinFacts } from "@/lib/text";
import { sizes, spacing } from "@/theme";

const LINKS = [
  {
    path: "/consumers",
    icon: "people-outline",
    title: "Consumers",
    subtitle: "Contacts and occasions",
  },
  { path: "/map", icon: "map-outline", title: "Zone map", subtitle: "Risk across India" },
  { path: "/settings", icon: "settings-outline", title: "Settings", subtitle: "Brand and team" },
] as const;

type Props = { isVisible: boolean; onClose: () => void };

export function DashboardDrawer({ isVisible, onClose }: Props) {
  const { brand, member, user } = useSession();

  function openScreen(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <Drawer isVisible={isVisible} onClose={onClose} label="Menu">
      <Avatar name={brand.name} size={sizes.header} />
      <View style={styles.identity}>
        <Text variant="heading" numberOfLines={3}>
          {brand.name}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {joinFacts(ROLE_DISPLAYS[member.role].label, user.email)}
        </Text>
      </View>
      <View>
        <Divider />
        <RowGroup>
          {LINKS.map(({ path, icon, title, subtitle }) => (
            <ListRow
              key={path}
              title={title}
              subtitle={subtitle}
              accessibilityLabel={title}
              leading={<IconTile icon={icon} tone="accent" />}
              onPress={() => openScreen(path)}
            />
          ))}
        </RowGroup>
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({ identity: { gap: spacing.xxs, marginBottom: spacing.sm } });
