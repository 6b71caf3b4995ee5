import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api";
import { Button, ButtonRow, FieldFrame, ProgressBar } from "@/components";
import { radii, sizes, spacing } from "@/theme";
import { OfferImage } from "../OfferImage";
import type { ImageUpload } from "./useImageUpload";

type Props = { imageId: string | null; upload: ImageUpload; onRemove: () => void };

export function ImageField({ imageId, upload, onRemove }: Props) {
  const isOffline = useIsOffline();
  return (
    <FieldFrame
      label="Image (optional)"
      hint="A wide picture works best. Up to 8 MB."
      error={upload.errorMessage}
    >
      {upload.isUploading ? (
        <View style={styles.uploadRow}>
          <View style={styles.progress}>
            <ProgressBar progress={upload.progress} label="Uploading the image" />
          </View>
          <Button variant="outlined" label="Cancel upload" onPress={upload.cancelUpload} />
        </View>
      ) : (
        <ButtonRow>
          {imageId && <OfferImage imageId={imageId} style={styles.thumbnail} />}
          <Button
            variant="outlined"
            icon={imageId ? undefined : "image-outline"}
            label={imageId ? "Change image" : "Add an image"}
            onPress={upload.pickImage}
            isDisabled={isOffline}
            isFlexible
          />
          {imageId && (
            <Button
              variant="danger"
              label="Remove"
              accessibilityLabel="Remove image"
              onPress={onRemove}
              isFlexible
            />
          )}
        </ButtonRow>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  uploadRow: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  progress: { flex: 1 },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.md },
});
