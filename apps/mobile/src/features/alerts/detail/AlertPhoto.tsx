import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AuthenticatedImage } from "@/api";
import type { AlertResponse, ImageErrorCode } from "@/api/generated";
import { Icon, Notice, SpringPressable } from "@/components";
import { colors, radii, spacing } from "@/theme";
import { PhotoViewer } from "./PhotoViewer";

export const PHOTO_HEIGHT = 180;

const PHOTO_ERROR_MESSAGES: Record<ImageErrorCode, string> = {
  image_too_large: "The consumer’s photo was over 8 MB, so it wasn’t kept.",
  image_too_many_pixels: "The consumer’s photo was over 50 megapixels, so it wasn’t kept.",
  image_unreadable: "The consumer’s photo couldn’t be read, so it wasn’t kept.",
};

export function AlertPhoto({ alert: { photoUrl, photoError } }: { alert: AlertResponse }) {
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  if (photoError) {
    return (
      <Notice tone="neutral" icon="image-outline" message={PHOTO_ERROR_MESSAGES[photoError]} />
    );
  }
  if (!photoUrl) return null;
  if (hasLoadFailed) {
    return (
      <Notice
        tone="neutral"
        icon="image-outline"
        message="Couldn’t load the photo."
        action={{ label: "Retry", onPress: () => setHasLoadFailed(false) }}
      />
    );
  }
  return (
    <>
      <SpringPressable
        aria-label="Open photo"
        onPress={() => setIsViewerVisible(true)}
        style={styles.frame}
      >
        <AuthenticatedImage
          path={photoUrl}
          onError={() => setHasLoadFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.expandIcon}>
          <Icon name="expand-outline" size={16} />
        </View>
      </SpringPressable>
      <PhotoViewer
        path={photoUrl}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: PHOTO_HEIGHT,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
  expandIcon: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
