import { showToast } from "@/components";
import { getErrorMessage } from "./errors";

export function showErrorToast(error: unknown): void {
  showToast({ tone: "error", message: getErrorMessage(error) });
}
