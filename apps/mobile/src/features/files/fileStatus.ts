import type { ProductFileResponse } from "@/api/generated";
import type { Tone } from "@/theme";

export type FileState = Pick<ProductFileResponse, "status" | "isIncludedInReports">;

const STATUS_DISPLAYS: Record<FileState["status"], { label: string; tone: Tone }> = {
  uploaded: { label: "Uploaded", tone: "neutral" },
  parsing: { label: "Parsing", tone: "info" },
  ready: { label: "Ready", tone: "accent" },
  failed: { label: "Failed", tone: "danger" },
};

export function isUnfinished({ status }: FileState): boolean {
  return status === "uploaded" || status === "parsing";
}

export function isLeftOut({ status, isIncludedInReports }: FileState): boolean {
  return status === "ready" && !isIncludedInReports;
}

export function getStatusDisplay(file: FileState): { label: string; tone: Tone } {
  return isLeftOut(file) ? { label: "Left out", tone: "warning" } : STATUS_DISPLAYS[file.status];
}
