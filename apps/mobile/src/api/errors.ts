import { isAxiosError, isCancel } from "axios";
import type { ErrorResponse } from "./generated";

/** The body's fields are absent when it is not the API's own, as with a proxy's error page. */
export type ApiError = Partial<ErrorResponse> & { status: number };

/** Users' wording by error `code`. */
export type ErrorMessages = Partial<Record<string, string>>;

export class UploadStalledError extends Error {
  constructor(stallTimeoutMs: number) {
    super(`The upload made no progress for ${stallTimeoutMs} ms`);
    this.name = "UploadStalledError";
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

const UNREACHABLE_MESSAGE = "Parakh can’t be reached. Check your connection and try again.";
const SERVER_FAILURE_MESSAGE = "Something went wrong on our side. Try again in a moment.";
const UNEXPECTED_MESSAGE = "Something went wrong. Try again.";
const STATUS_MESSAGES: Partial<Record<number, string>> = {
  401: "Your session has ended. Sign in again.",
  403: "Your role doesn’t allow this. Ask an admin of your brand.",
  404: "This is no longer here. It may have been deleted.",
  409: "This changed while you were working on it. Refresh and try again.",
  413: "That is too large to send: the limit is 1 MB. Shorten it and try again.",
  422: "Some details aren’t valid. Check them and try again.",
  429: "Too many attempts. Wait a few minutes and try again.",
};

/** Returns the server's answer to a failed request, or null when there was none. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError(error) || !error.response) return null;
  const { data, status } = error.response;
  return { ...(typeof data === "object" ? data : null), status };
}

export function isNotFound(error: unknown): boolean {
  return getApiError(error)?.status === 404;
}

/** For `.catch` on a deletion, whose goal is met if the record is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!isNotFound(error)) throw error;
}

export function isCancellation(error: unknown): boolean {
  return isCancel(error);
}

/** True when the request failed without reaching the API, or timed out. */
export function isUnreachableError(error: unknown): boolean {
  if (error instanceof UploadStalledError) return true;
  if (!isAxiosError(error) || isCancellation(error)) return false;
  const apiError = getApiError(error);
  return apiError === null || (!apiError.code && GATEWAY_STATUSES.includes(apiError.status));
}

export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (isUnreachableError(error)) return UNREACHABLE_MESSAGE;
  const apiError = getApiError(error);
  if (!apiError) return UNEXPECTED_MESSAGE;
  return (
    messages[apiError.code ?? ""] ??
    STATUS_MESSAGES[apiError.status] ??
    (apiError.status >= 500 ? SERVER_FAILURE_MESSAGE : UNEXPECTED_MESSAGE)
  );
}
