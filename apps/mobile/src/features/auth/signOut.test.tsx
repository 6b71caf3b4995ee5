import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { invalidateTags } from "@/api";
import { setApiReachable } from "@/api/connectivity";
import { apiError, fakeApi, pressButton, SESSION_TOKEN } from "@/testing";
import { MAIN_LABEL, startApp } from "./testSupport";

const readStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function startSignedIn() {
  const services = await startApp({ storedToken: SESSION_TOKEN });
  await waitFor(async () => expect(await readStorage()).toContain("Kesari Herbals"));
  return services;
}

const listLogoutHeaders = () =>
  fakeApi.getRequests("POST /auth/logout").map(({ headers }) => headers.Authorization);

test("the offline cache never holds the session token", async () => {
  await startSignedIn();

  expect(await readStorage()).not.toContain(SESSION_TOKEN);
});

test("sign-out ends the session on the server", async () => {
  await startSignedIn();

  await pressButton(MAIN_LABEL);

  expect(listLogoutHeaders()).toEqual([`Bearer ${SESSION_TOKEN}`]);
});

test("a sign-out made offline reaches the server on reconnection", async () => {
  const { tokenStorage } = await startSignedIn();
  fakeApi.disconnect();
  await pressButton(MAIN_LABEL);
  expect(tokenStorage.saveSignedOutTokens).toHaveBeenLastCalledWith([SESSION_TOKEN]);

  fakeApi.reconnect();
  await act(async () => setApiReachable(true));

  expect(listLogoutHeaders()).toEqual([`Bearer ${SESSION_TOKEN}`]);
  expect(tokenStorage.saveSignedOutTokens).toHaveBeenLastCalledWith([]);
});

test("an earlier session that has already ended is forgotten, and the current one stays", async () => {
  fakeApi.on("POST /auth/logout", apiError(401, "unauthenticated"));

  const { tokenStorage } = await startApp({ storedToken: SESSION_TOKEN, signedOutTokens: ["old"] });

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
  expect(listLogoutHeaders()).toEqual(["Bearer old"]);
  expect(tokenStorage.saveSignedOutTokens).toHaveBeenLastCalledWith([]);
});

test("a signed-out token is kept when the server fails to end its session", async () => {
  fakeApi.on("POST /auth/logout", apiError(503, "database_unavailable"));
  const { tokenStorage } = await startSignedIn();

  await pressButton(MAIN_LABEL);

  expect(tokenStorage.saveSignedOutTokens).toHaveBeenLastCalledWith([SESSION_TOKEN]);
});

test("sign-out erases the account's data even offline", async () => {
  const services = await startSignedIn();
  fakeApi.disconnect();

  await pressButton(MAIN_LABEL);

  await waitFor(async () => expect(await readStorage()).toBe("[]"));
  expect(services.tokenStorage.clear).toHaveBeenCalled();
  expect(services.fileSharing.clearFiles).toHaveBeenCalled();
  expect(services.system.dismissNotifications).toHaveBeenCalled();
});

test("a 401 returns to Sign in and erases the cache", async () => {
  await startSignedIn();
  fakeApi.on("GET /auth/session", apiError(401, "unauthenticated"));

  await act(() => invalidateTags("auth"));

  expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  expect(await readStorage()).toBe("[]");
});
