import { useMutation, useQuery } from "@tanstack/react-query";
import { getErrorMessage, isNotFound, shareDownload } from "@/api";
import type { EvidenceExportInput, EvidenceExportResponse } from "@/api/generated";
import {
  createEvidenceExportMutation,
  getEvidenceExportOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { useServices } from "@/services";

const POLL_INTERVAL_MS = 1000;

/** Requests a pack, follows the worker's build, and shares the ZIP. */
export function useEvidencePack() {
  const { fileSharing } = useServices();
  const creation = useMutation(createEvidenceExportMutation());
  const query = useQuery({
    ...getEvidenceExportOptions({ path: { evidence_export_id: creation.data?.id ?? "" } }),
    enabled: creation.isSuccess,
    meta: { isCachedOffline: false },
    refetchInterval: ({ state }) =>
      !isNotFound(state.error) &&
      (state.data?.status ?? "pending") === "pending" &&
      POLL_INTERVAL_MS,
  });
  const sharing = useMutation({
    mutationFn: ({ id, fileName }: EvidenceExportResponse) =>
      shareDownload(fileSharing, {
        path: `/evidence-exports/${id}/file`,
        fileName,
        mimeType: "application/zip",
      }),
    // A download's error has no status, so the refetch tells whether the pack has expired.
    onError: () => query.refetch(),
  });

  const isExpired = isNotFound(query.error);
  const pack = isExpired ? undefined : (query.data ?? creation.data);

  function getFailureMessage(): string | null {
    if (creation.error) return getErrorMessage(creation.error);
    if (isExpired) return "That pack is no longer stored. Create it again.";
    if (pack?.status === "failed") return "The pack couldn’t be built. Try again.";
    return sharing.error ? "The pack couldn’t be downloaded. Try again." : null;
  }

  function resetPack() {
    creation.reset();
    sharing.reset();
  }

  function createPack(body: EvidenceExportInput) {
    sharing.reset();
    creation.mutate({ body });
  }

  return {
    readyPack: pack?.status === "ready" ? pack : undefined,
    isBuilding: creation.isPending || pack?.status === "pending",
    isSharing: sharing.isPending,
    errorMessage: getFailureMessage(),
    createPack,
    sharePack: sharing.mutate,
    resetPack,
  };
}
