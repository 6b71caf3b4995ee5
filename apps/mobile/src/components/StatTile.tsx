import { StyleSheet, View } from "react-native";
import { spacing, type TextTone } from "@/theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = {
  label: string;
  value: string | number;
  caption?: string;
  icon?: IconName;
  tone?: TextTone;
  /** For three tiles in a row. */
  isCompact?: boolean;
  onPress?: () => void;
};

export function StatTile({ label, value, caption, icon, tone, isCompact, onPress }: Props) {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[label, value, caption].filter((part) => part !== undefined).join(", ")}
      style={[styles.tile, isCompact ? styles.compact : styles.regular]}
    >
      <View style={styles.labelRow}>
        <Text variant="secondary" tone="muted" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone="muted" />}
      </View>
      <Text
        variant={isCompact ? "heading" : "title"}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="secondary" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  regular: { flexBasis: 0 },
  // Sized by content, so that a long amount takes width from a short count beside it.
  compact: { flexBasis: "auto", padding: spacing.md },
  labelRow: { flexDirection: "row", justifyContent: "space-between", gap: spacing.xs },
  label: { flexShrink: 1 },
});
