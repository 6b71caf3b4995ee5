export { useIsForeground } from "./appState";
export { AuthenticatedImage } from "./components/AuthenticatedImage";
export { FormLoader } from "./components/FormLoader";
export { PagedList } from "./components/PagedList";
export { QueryBanner } from "./components/QueryBanner";
export { QueryFallback, type QueryState, QueryView } from "./components/QueryView";
export { useIsOffline } from "./connectivity";
export {
  type ErrorMessages,
  getApiError,
  getErrorMessage,
  ignoreNotFound,
  isCancellation,
  isNotFound,
  isUnreachableError,
} from "./errors";
export { showErrorToast } from "./errorToast";
export { forgetQuery } from "./offlineCache";
export { invalidateTags, queryClient } from "./queryClient";
export { usePullToRefresh, useRefetchOnFocus } from "./refreshHooks";
export { invalidateAffectedQueries } from "./serverEvents";
export { sendUpload, shareDownload } from "./transfers";
export { type CursorList, useCursorList } from "./useCursorList";
