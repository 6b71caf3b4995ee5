import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { isNotFound } from "@/api";
import type { ProductFileResponse } from "@/api/generated";
import { playHaptic, showToast } from "@/components";
import { isLeftOut, isUnfinished } from "../fileStatus";
import { describeImport } from "../fileText";
import { OverlapSheet } from "../OverlapSheet";
import { invalidateFileData, useFile } from "../queries";
import { stopAwaitingFile } from "./uploadStore";

/** Tells the admin how an upload ended, or asks what to do when it repeats an earlier file. */
export function ImportAnnouncer({ fileId }: { fileId: string }) {
  const { data: file, error } = useFile(fileId);
  const isDeleted = isNotFound(error);
  const isListVisible = usePathname() === "/files";

  useEffect(() => {
    if (isDeleted) return stopAwaitingFile(fileId);
    if (!file || isUnfinished(file) || isLeftOut(file)) return;
    stopAwaitingFile(fileId);
    // On the list a toast would cover the very row that shows the result.
    if (isListVisible) playHaptic(file.status === "ready" ? "success" : "warning");
    else showResult(file);
    void invalidateFileData();
  }, [file, fileId, isDeleted, isListVisible]);

  if (!file || !isLeftOut(file)) return null;
  return <OverlapSheet file={file} isVisible onClose={() => stopAwaitingFile(fileId)} />;
}

function showResult(file: ProductFileResponse): void {
  const { id, fileName, status } = file;
  const onPress = () => router.navigate(`/files/${id}`);
  if (status === "failed") {
    showToast({ tone: "error", title: `${fileName} failed`, message: "Tap to see why.", onPress });
    return;
  }
  showToast({ title: `${fileName} is ready`, message: describeImport(file), onPress });
}
