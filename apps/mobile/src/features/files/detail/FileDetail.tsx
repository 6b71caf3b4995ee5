import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useIsOffline } from "@/api";
import type { ProductFileResponse } from "@/api/generated";
import {
  ActionSheet,
  Button,
  RoundButton,
  Screen,
  ScreenHeader,
  type SheetAction,
} from "@/components";
import { useIsAdmin } from "@/features/session";
import { useOriginalDownload, useTemplateDownload } from "../downloads";
import { isUnfinished } from "../fileStatus";
import { DeleteFileDialog } from "./DeleteFileDialog";
import { FileSummary } from "./FileSummary";
import { FileTables } from "./FileTables";
import { ReplaceFileDialog } from "./ReplaceFileDialog";

type Overlay = "menu" | "replace" | "delete";

export function FileDetail({ file, banner }: { file: ProductFileResponse; banner: ReactNode }) {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const originalDownload = useOriginalDownload(file);
  const templateDownload = useTemplateDownload();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  // A failed file has its own button, which says whether it also replaces an earlier file.
  const canReplace = isAdmin && file.status !== "failed";
  const hasRows = file.rowCount + file.errorCount > 0;

  const replaceAction: SheetAction = {
    label: "Replace",
    description: "Upload a corrected file in its place",
    icon: "swap-horizontal-outline",
    onPress: () => setOverlay("replace"),
    isDisabled: isOffline || isUnfinished(file),
  };
  const menuButton = (
    <RoundButton
      icon="ellipsis-horizontal"
      label="More actions"
      onPress={() => setOverlay("menu")}
    />
  );

  return (
    <Screen
      layout={hasRows ? "fixed" : "scroll"}
      header={<ScreenHeader title={file.fileName} onBack={router.back} right={menuButton} />}
      banner={banner}
      footer={
        <>
          {isAdmin && (
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete"
              onPress={() => setOverlay("delete")}
              isDisabled={isOffline}
              isFlexible
            />
          )}
          <Button variant="outlined" {...originalDownload} isFlexible />
        </>
      }
    >
      {hasRows ? <FileTables file={file} /> : <FileSummary file={file} />}
      <ActionSheet
        isVisible={overlay === "menu"}
        onClose={closeOverlay}
        title={file.fileName}
        actions={canReplace ? [replaceAction, templateDownload] : [templateDownload]}
      />
      <ReplaceFileDialog file={file} isVisible={overlay === "replace"} onClose={closeOverlay} />
      <DeleteFileDialog file={file} isVisible={overlay === "delete"} onClose={closeOverlay} />
    </Screen>
  );
}
