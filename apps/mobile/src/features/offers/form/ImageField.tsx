import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api";
import { Button, ButtonRow, FieldFrame, ProgressBar } from "@/components";
import { spacing } from "@/theme";
import type { ImageUpload } from "./useImageUpload";

type Props = { hasImage: boolean; upload: ImageUpload; onRemove: () => void };

export function ImageField({ hasImage, upload, onRemove }: Props) {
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
          <Button
            variant="outlined"
            icon="image-outline"
            label={hasImage ? "Change image" : "Add an image"}
            onPress={upload.pickImage}
            isDisabled={isOffline}
            isFlexible
          />
          {hasImage && (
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
});
