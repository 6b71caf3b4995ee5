import { StyleSheet, View } from "react-native";
import { AuthenticatedImage } from "@/api";
import { Icon } from "@/components";
import { colors, radii } from "@/theme";

export const THUMBNAIL_SIZE = 54;

/** The icon shows while the photo loads, if it fails to, and when there is none. */
export function AlertThumbnail({ path }: { path: string | null }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={path ? "image-outline" : "cube-outline"} tone="muted" />
      {path && <AuthenticatedImage path={path} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
});
