import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { fonts, sizes, spacing } from "@/theme";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

type Props = {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Shows a back button in place of `left`. */
  onBack?: () => void;
  isWordmark?: boolean;
};

export function ScreenHeader({ title, left, right, onBack, isWordmark }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack ? <RoundButton icon="chevron-back" label="Back" onPress={onBack} /> : left}
      </View>
      <Text
        role="heading"
        variant="header"
        align="center"
        numberOfLines={1}
        style={[styles.title, isWordmark && styles.wordmark]}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  side: { minWidth: sizes.roundButton, flexDirection: "row", gap: spacing.sm },
  right: { justifyContent: "flex-end" },
  title: { flex: 1 },
  wordmark: { fontFamily: fonts.wordmark, fontSize: 20, lineHeight: 26 },
});
