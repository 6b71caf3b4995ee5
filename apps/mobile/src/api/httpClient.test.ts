import { AxiosError } from "axios";
import { apiError, type FakeRequest, fakeApi } from "@/testing";
import { monitorConnectivity, PROBE_INTERVAL_MS, useConnectivityStore } from "./connectivity";
import { getErrorMessage } from "./errors";
import { listMembers, logIn } from "./generated";
import { probeApi } from "./httpClient";
import { useSessionTokenStore } from "./sessionToken";

const getIsApiReachable = () => useConnectivityStore.getState().isApiReachable;
const requestAndCatch = () => listMembers().catch((error: unknown) => error);

afterEach(() => jest.useRealTimers());

test("sends the session token as a bearer header", async () => {
  useSessionTokenStore.setState({ token: "token-1" });

  await requestAndCatch();

  expect(fakeApi.getRequests("GET /members")[0]?.headers.Authorization).toBe("Bearer token-1");
});

test("limits a request to 15 seconds", async () => {
  await requestAndCatch();

  expect(fakeApi.getRequests("GET /members")[0]?.config.timeout).toBe(15_000);
});

test("ends the session on 401", async () => {
  useSessionTokenStore.setState({ token: "token-1" });
  fakeApi.on("GET /members", apiError(401, "unauthenticated"));

  await requestAndCatch();

  expect(useSessionTokenStore.getState()).toEqual({ token: null, wasRejected: true });
});

test("ignores a 401 that answers an earlier session's request", async () => {
  useSessionTokenStore.setState({ token: "old-token" });
  fakeApi.on("GET /members", () => {
    useSessionTokenStore.setState({ token: "new-token" });
    return apiError(401, "unauthenticated");
  });

  await requestAndCatch();

  expect(useSessionTokenStore.getState().token).toBe("new-token");
});

test("does not treat a wrong password as an ended session", async () => {
  fakeApi.on("POST /auth/login", apiError(401, "invalid_credentials"));

  await expect(logIn({ body: { email: "a@example.com", password: "x" } })).rejects.toThrow();

  expect(useSessionTokenStore.getState().wasRejected).toBe(false);
});

test("goes offline when a request times out", async () => {
  fakeApi.on("GET /members", ({ config }: FakeRequest) => {
    throw new AxiosError("timeout", AxiosError.ECONNABORTED, config);
  });

  await requestAndCatch();

  expect(getIsApiReachable()).toBe(false);
});

test("goes offline when a proxy answers 502 for the API", async () => {
  fakeApi.on("GET /members", apiError(502, ""));

  await requestAndCatch();

  expect(getIsApiReachable()).toBe(false);
});

test("stays online when the API itself answers 502", async () => {
  fakeApi.on("GET /members", apiError(502, "email_failed"));

  await requestAndCatch();

  expect(getIsApiReachable()).toBe(true);
});

test("returns online once a probe succeeds", async () => {
  jest.useFakeTimers();
  const stopMonitoring = monitorConnectivity(probeApi);
  fakeApi.on("GET /health", {});
  fakeApi.disconnect();
  await requestAndCatch();
  fakeApi.reconnect();

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(getIsApiReachable()).toBe(true);
  stopMonitoring();
});

test("words an error with the feature's message for its code", async () => {
  fakeApi.on("GET /members", apiError(409, "last_admin"));

  expect(getErrorMessage(await requestAndCatch(), { last_admin: "Keep one." })).toBe("Keep one.");
});

test("words an unknown code by its status, never with the server's message", async () => {
  fakeApi.on("GET /members", apiError(403, "new_code"));

  expect(getErrorMessage(await requestAndCatch())).toMatch(/^Your role doesn’t allow this/);
});
