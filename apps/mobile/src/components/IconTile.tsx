import { StyleSheet, View } from "react-native";
import { colors, radii, type Tone, tones } from "@/theme";
import { Icon, type IconName } from "./Icon";

const SIZE = 36;

type Props = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = "accent" }: Props) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={SIZE / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
