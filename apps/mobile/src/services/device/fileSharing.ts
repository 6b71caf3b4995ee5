import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import type { FileSharing } from "../types";

const A4_POINTS = { width: 595, height: 842 };

// Only iOS reads these; Android takes the same margins from the document's @page rule.
const MARGIN_POINTS = { top: 45, right: 45, bottom: 57, left: 45 };

const getShareDirectory = () => new Directory(Paths.cache, "shared");

function createDestination(fileName: string): File {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  // Users name the files, so a name may hold a path separator or a URI delimiter.
  return new File(directory, fileName.replace(/[/\\:*?"<>|#%^[\]]/g, "_"));
}

export const fileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, createDestination(fileName), {
      headers,
      idempotent: true,
    });
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async sharePdf({ html, fileName }) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const destination = createDestination(fileName);
    await new File(uri).move(destination, { overwrite: true });
    await Sharing.shareAsync(destination.uri, {
      mimeType: "application/pdf",
      dialogTitle: fileName,
    });
  },
  async clearFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
