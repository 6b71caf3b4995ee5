import { StyleSheet, View } from "react-native";
import { getInitials } from "@/lib/text";
import { colors, radii } from "@/theme";
import { Text } from "./Text";

type Props = { name: string; size?: number };

export function Avatar({ name, size = 40 }: Props) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
