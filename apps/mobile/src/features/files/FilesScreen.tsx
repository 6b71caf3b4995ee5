import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PagedList, QueryBanner, useRefetchOnFocus } from "@/api";
import {
  Button,
  Divider,
  EmptyState,
  RoundButton,
  Screen,
  ScreenHeader,
  SkeletonList,
} from "@/components";
import { useIsAdmin } from "@/features/session";
import { spacing } from "@/theme";
import { useTemplateDownload } from "./downloads";
import { FileFormatSheet } from "./FileFormatSheet";
import { FileRow } from "./FileRow";
import { useFileList } from "./queries";
import { ImportAnnouncer } from "./upload/ImportAnnouncer";
import { UploadCard } from "./upload/UploadCard";
import { useUploadStore } from "./upload/uploadStore";
import { useUploadFile } from "./useUploadFile";

export function FilesScreen() {
  const isAdmin = useIsAdmin();
  const files = useFileList();
  useRefetchOnFocus(files.refetch);
  const uploads = useUploadStore((state) => state.uploads);
  const awaitedFileIds = useUploadStore((state) => state.awaitedFileIds);
  const { pickAndUpload, isDisabled } = useUploadFile();
  const templateDownload = useTemplateDownload();
  const [isFormatVisible, setIsFormatVisible] = useState(false);

  const isEmpty = files.items?.length === 0 && uploads.length === 0;
  const uploadAction = {
    label: "Upload",
    icon: "cloud-upload-outline",
    onPress: pickAndUpload,
    isDisabled,
  } as const;
  const formatButton = (
    <RoundButton icon="help-outline" label="File format" onPress={() => setIsFormatVisible(true)} />
  );
  const emptyState = isAdmin ? (
    <EmptyState
      icon="document-text-outline"
      title="Upload your first product file"
      message="Choose an Excel sheet of your sales, or start from the template."
      action={uploadAction}
      secondaryAction={templateDownload}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title="No files yet"
      message="Files appear here when an admin of your brand uploads them."
    />
  );

  return (
    <Screen
      isTab
      header={<ScreenHeader title="Files" right={formatButton} />}
      banner={<QueryBanner query={files} />}
      footer={isAdmin && !isEmpty && <Button {...uploadAction} isFlexible />}
    >
      {uploads.length > 0 && (
        <ScrollView style={styles.uploads} contentContainerStyle={styles.uploadsContent}>
          {uploads.map((upload) => (
            <UploadCard key={upload.id} upload={upload} />
          ))}
        </ScrollView>
      )}
      <PagedList
        list={files}
        keyExtractor={(file) => file.id}
        renderItem={({ item }) => <FileRow file={item} />}
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonList rowCount={8} leadingSize={36} />}
        errorTitle="Couldn’t load your files"
        empty={isEmpty && emptyState}
      />
      {awaitedFileIds.map((fileId) => (
        <ImportAnnouncer key={fileId} fileId={fileId} />
      ))}
      <FileFormatSheet isVisible={isFormatVisible} onClose={() => setIsFormatVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Above the list, so that an upload is in view wherever the list is scrolled to.
  uploads: { flexGrow: 0, maxHeight: "70%" },
  uploadsContent: { paddingHorizontal: spacing.gutter },
});
