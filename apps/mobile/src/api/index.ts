export { useIsForeground } from "./appState";
export { AuthenticatedImage } from "./components/AuthenticatedImage";
export { PagedList } from "./components/PagedList";
export { QueryBanner } from "./components/QueryBanner";
export { type QueryState, QueryView } from "./components/QueryView";
export { useIsOffline } from "./connectivity";
export {
  type ApiError,
  type ErrorMessages,
  getApiError,
  getErrorMessage,
  ignoreNotFound,
  isCancellation,
  isNotFound,
  isUnreachableError,
} from "./errors";
export { getApiUrl } from "./httpClient";
export { forgetQuery } from "./offlineCache";
export { type ApiTag, invalidateTags, queryClient } from "./queryClient";
export { usePullToRefresh, useRefetchOnFocus } from "./refreshHooks";
export { useServerEvent } from "./serverEvents";
export { sendUpload, shareDownload } from "./transfers";
export { type CursorList, useCursorList } from "./useCursorList";
