import { useQuery } from "@tanstack/react-query";
import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getUnreadAlertCountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Icon, type IconName, playHaptic } from "@/components";
import { formatUnreadCount } from "@/features/alerts/alertText";
import { colors, fonts, sizes, spacing, typography } from "@/theme";

const TAB_BAR_HEIGHT = 58;

const TABS: { name: string; title: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: "index", title: "Dashboard", icon: "grid-outline", selectedIcon: "grid" },
  { name: "files", title: "Files", icon: "folder-outline", selectedIcon: "folder" },
  { name: "reports", title: "Reports", icon: "pie-chart-outline", selectedIcon: "pie-chart" },
  { name: "alerts", title: "Alerts", icon: "notifications-outline", selectedIcon: "notifications" },
  { name: "offers", title: "Offers", icon: "pricetag-outline", selectedIcon: "pricetag" },
];

function getBadgeOptions(title: string, count: number) {
  if (count === 0) return { tabBarAccessibilityLabel: title };
  return {
    tabBarBadge: formatUnreadCount(count),
    tabBarAccessibilityLabel: `${title}, ${formatUnreadCount(count)} unread`,
  };
}

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  const unreadCount = useQuery(getUnreadAlertCountOptions()).data?.unreadAlertCount ?? 0;

  return (
    <Tabs
      screenListeners={{ tabPress: () => playHaptic("selection") }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        // Five labels fill the bar's width, so, as in the system's bars, they do not scale.
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, title, icon, selectedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? selectedIcon : icon}
                size={24}
                tone={focused ? "accent" : "muted"}
              />
            ),
            ...getBadgeOptions(title, name === "alerts" ? unreadCount : 0),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border, paddingTop: spacing.xxs, elevation: 0 },
  // A label may use its tab's padding: "Dashboard" needs it on a 320 pt screen.
  label: {
    ...typography.caption,
    fontFamily: fonts.medium,
    marginHorizontal: -spacing.sm,
    maxWidth: "120%",
  },
  badge: {
    end: -spacing.md,
    color: colors.page,
    fontFamily: fonts.semibold,
    fontSize: typography.caption.fontSize,
  },
});
