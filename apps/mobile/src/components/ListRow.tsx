import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing, type TextTone } from "@/theme";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isEmphasized?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  titleTone?: TextTone;
  titleLines?: number;
  subtitleLines?: number;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isEmphasized = true,
  isSelected,
  isDisabled,
  titleTone,
  titleLines = 2,
  subtitleLines = 2,
  accessibilityLabel,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          variant={isEmphasized ? "bodyStrong" : "body"}
          tone={titleTone}
          numberOfLines={titleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
