import { BYTES_PER_MB, formatFileSize } from "@/lib/fileSizes";
import type { PickedFile } from "@/services";

const MAX_FILE_BYTES = 10 * BYTES_PER_MB;

export type FileProblem = { title: string; message: string };

/** Returns why the server would refuse `file`, or null when it can be sent. */
export function findFileProblem({ name, sizeBytes }: PickedFile): FileProblem | null {
  if (!/\.xlsx?$/i.test(name)) {
    return {
      title: "That isn’t an Excel file",
      message: `${name} can’t be uploaded. Choose an .xlsx or .xls file.`,
    };
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    return {
      title: "That file is over 10 MB",
      message: `${name} is ${formatFileSize(sizeBytes)}. Split it into smaller files, such as one a month.`,
    };
  }
  if (sizeBytes === 0) {
    return { title: "That file is empty", message: `Save ${name} again, then upload it.` };
  }
  return null;
}
