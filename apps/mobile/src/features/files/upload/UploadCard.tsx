import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { type ErrorMessages, getApiError, getErrorMessage, useIsOffline } from "@/api";
import { Button, Card, IconButton, IconTile, ListRow, ProgressBar, Text } from "@/components";
import { formatFileSize } from "@/lib/fileSizes";
import { formatPercent } from "@/lib/numbers";
import { spacing } from "@/theme";
import { getDuplicateFileId, removeUpload, retryUpload, type Upload } from "./uploadStore";

const ERROR_MESSAGES: ErrorMessages = {
  duplicate_file: "You’ve already uploaded this file, so it wasn’t added again.",
  file_name_too_long: "The file’s name is too long. Rename it, then upload it again.",
  not_found: "The file you were replacing has been deleted. Upload this one as a new file.",
};
const TOO_LARGE_MESSAGE = "This file is over 10 MB. Split it into smaller files.";

export function UploadCard({ upload }: { upload: Upload }) {
  const { file, progress, error } = upload;
  const sentShare = `${formatPercent(progress, 0)} of ${formatFileSize(file.sizeBytes)}`;
  return (
    <Card padding="horizontal" style={styles.card}>
      <ListRow
        title={file.name}
        subtitle={error ? "Not uploaded" : `Uploading · ${sentShare}`}
        leading={<IconTile icon="cloud-upload-outline" tone={error ? "danger" : "accent"} />}
        trailing={
          <IconButton
            icon="close"
            label={error ? "Dismiss" : "Cancel upload"}
            onPress={() => removeUpload(upload)}
          />
        }
      />
      {error ? (
        <UploadFailure upload={upload} />
      ) : (
        <ProgressBar progress={progress} label={`Uploading ${file.name}`} />
      )}
    </Card>
  );
}

function UploadFailure({ upload }: { upload: Upload }) {
  const isOffline = useIsOffline();
  const duplicateFileId = getDuplicateFileId(upload.error);
  const status = getApiError(upload.error)?.status;
  const canRetry = status === undefined || status >= 500;

  function openDuplicate() {
    removeUpload(upload);
    router.navigate(`/files/${duplicateFileId}`);
  }

  return (
    <View style={styles.failure}>
      <Text role="alert" variant="secondary" tone="secondary">
        {status === 413 ? TOO_LARGE_MESSAGE : getErrorMessage(upload.error, ERROR_MESSAGES)}
      </Text>
      {duplicateFileId && (
        <Button variant="outlined" label="Open the earlier upload" onPress={openDuplicate} />
      )}
      {canRetry && (
        <Button
          variant="outlined"
          icon="refresh-outline"
          label="Retry upload"
          onPress={() => retryUpload(upload)}
          isDisabled={isOffline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingBottom: spacing.lg },
  failure: { gap: spacing.md },
});
