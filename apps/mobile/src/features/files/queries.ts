import { useQuery } from "@tanstack/react-query";
import { invalidateAffectedQueries, useCursorList } from "@/api";
import {
  getFileOptions,
  listFilesInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { isUnfinished } from "./fileStatus";

// Socket events normally arrive first; polling covers a socket that is down.
const IMPORT_POLL_INTERVAL_MS = 3000;

export function useFileList() {
  return useCursorList(listFilesInfiniteOptions(), {
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isUnfinished))
        ? IMPORT_POLL_INTERVAL_MS
        : false,
  });
}

export function useFile(fileId: string) {
  return useQuery({
    ...getFileOptions({ path: { file_id: fileId } }),
    refetchInterval: ({ state }) =>
      state.data && isUnfinished(state.data) ? IMPORT_POLL_INTERVAL_MS : false,
  });
}

/** Refetches everything that is computed from the brand's files. */
export function invalidateFileData(): Promise<void> {
  return invalidateAffectedQueries("file.updated");
}
