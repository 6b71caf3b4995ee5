import { StyleSheet, View } from "react-native";
import { colors, radii, type Tone, tones } from "@/theme";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "accent", size = 36 }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
