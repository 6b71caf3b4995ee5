import axios, { type AxiosError } from "axios";
import { setApiReachable } from "./connectivity";
import { getApiError, isCancellation, isUnreachableError } from "./errors";
import { client } from "./generated/client.gen";
import { invalidateTags } from "./queryClient";
import { getAuthorizationHeaders, rejectSessionToken } from "./sessionToken";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use((request) => {
  request.headers.set(getAuthorizationHeaders(), false);
  return request;
});

httpClient.interceptors.response.use(
  (response) => {
    setApiReachable(true);
    return response;
  },
  (error: AxiosError) => {
    if (!isCancellation(error)) handleFailure(error);
    throw error;
  },
);

function handleFailure(error: AxiosError): void {
  setApiReachable(!isUnreachableError(error));

  // A late answer to an earlier session's request must not affect the current session.
  const { Authorization: authorization } = getAuthorizationHeaders();
  if (!authorization || error.config?.headers.Authorization !== authorization) return;
  const apiError = getApiError(error);
  // A refused sign-in link also answers 401, and says nothing about the current session.
  if (apiError?.status === 401 && apiError.code !== "invalid_link") rejectSessionToken();
  // The member's role or brand may have changed since the session was read.
  if (apiError?.status === 403) void invalidateTags("auth");
}

/** Points the generated client at the API. Call it before any query key is built. */
export function configureApi(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  client.setConfig({ axios: httpClient, baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Resolves a path of the API; an absolute URL is returned unchanged. */
export function getApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function probeApi(): Promise<unknown> {
  return httpClient.get("/health");
}
