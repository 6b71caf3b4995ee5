import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { AppProviders } from "@/AppProviders";
import { invalidateTags } from "@/api";
import { setApiReachable } from "@/api/connectivity";
import { Button } from "@/components";
import { RootLayout } from "@/features/navigation/RootLayout";
import { usePasswordOfferStore, useSignOut } from "@/features/session";
import { StartupGate } from "@/StartupGate";
import { apiError, buildSession, createFakeServices, fakeApi, SESSION_TOKEN } from "@/testing";
import { createRouteContext } from "@/testing/createRouteContext";
import { MagicLinkScreen } from "./MagicLinkScreen";
import { SetPasswordScreen } from "./SetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { WelcomeScreen } from "./WelcomeScreen";

const MAIN_LABEL = "Sign out of the main screen";
const LINK_PATH = "/auth/magic?token=link-token";
const linkSession = { ...buildSession(), isCurrentPasswordRequired: false };

function MainLayout() {
  return <Button label={MAIN_LABEL} onPress={useSignOut().mutate} />;
}

const routes = createRouteContext({
  _layout: RootLayout,
  "(main)/_layout": MainLayout,
  "(main)/index": () => null,
  "sign-in": SignInScreen,
  welcome: WelcomeScreen,
  "set-password": SetPasswordScreen,
  "auth/magic": MagicLinkScreen,
});

async function startApp({
  location = "/",
  storedToken = null as string | null,
  signedOutTokens = [] as string[],
} = {}) {
  const services = createFakeServices({
    tokenStorage: {
      load: async () => storedToken,
      loadSignedOutTokens: async () => signedOutTokens,
    },
  });
  render(
    <AppProviders services={services}>
      <StartupGate>
        <ExpoRoot context={routes} location={location} />
      </StartupGate>
    </AppProviders>,
  );
  await act(async () => {});
  return services;
}

async function pressButton(name: string) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitPassword() {
  await fillField("Work email", " meera@example.com ");
  await fillField("Password", " spaced password ");
  await pressButton("Sign in");
}

const readStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function startSignedIn() {
  const services = await startApp({ storedToken: SESSION_TOKEN });
  await waitFor(async () => expect(await readStorage()).toContain("Kesari Herbals"));
  return services;
}

const listLogoutHeaders = () =>
  fakeApi.getRequests("POST /auth/logout").map(({ headers }) => headers.Authorization);

beforeEach(() => {
  usePasswordOfferStore.setState({ isPending: false });
  fakeApi.on("GET /auth/session", buildSession());
  fakeApi.on("POST /auth/logout", null);
  fakeApi.on("POST /auth/login", { token: SESSION_TOKEN });
  fakeApi.on("POST /auth/magic/redeem", { token: SESSION_TOKEN });
});

test("a password sign-in saves the token and opens the app", async () => {
  const services = await startApp();

  await submitPassword();

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
  expect(services.tokenStorage.save).toHaveBeenCalledWith(SESSION_TOKEN);
});

test("sign-in trims the email but not the password", async () => {
  await startApp();

  await submitPassword();

  expect(fakeApi.getRequests("POST /auth/login")[0]?.body).toEqual({
    email: "meera@example.com",
    password: " spaced password ",
  });
});

test("too many failed sign-ins names the limit", async () => {
  fakeApi.on("POST /auth/login", apiError(429, "too_many_logins"));
  await startApp();

  await submitPassword();

  expect(await screen.findByText(/10 in 15 minutes/)).toBeOnTheScreen();
});

test("a sign-in that cannot reach the server keeps the input", async () => {
  await startApp();
  fakeApi.disconnect();

  await submitPassword();

  expect(await screen.findByText(/Parakh can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue(" meera@example.com ");
});

test("a link is not requested for an invalid email", async () => {
  await startApp();
  await fillField("Work email", "meera");

  await pressButton("Email me a sign-in link");

  expect(await screen.findByText("Enter an email like name@company.com.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /auth/magic")).toEqual([]);
});

test("pasted text that is not a link is explained", async () => {
  await startApp();
  await pressButton("I have a link");
  await fillField("Sign-in link", "hello");

  await pressButton("Continue");

  expect(await screen.findByText(/That isn’t a sign-in link/)).toBeOnTheScreen();
});

test("a sign-in by link offers a new password without the old one", async () => {
  fakeApi.on("GET /auth/session", linkSession);
  fakeApi.on("PUT /auth/password", null);
  await startApp({ location: LINK_PATH });

  await fillField("New password", "neem and tulsi");
  await pressButton("Save password");

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
  expect(fakeApi.getRequests("PUT /auth/password")[0]?.body).toEqual({
    newPassword: "neem and tulsi",
  });
});

test("the password offer can be declined", async () => {
  fakeApi.on("GET /auth/session", linkSession);
  await startApp({ location: LINK_PATH });

  await pressButton("Not now");

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
});

test.each([
  ["signed out", null],
  ["signed in", "old"],
])(
  "a link opened in a running app that is %s leaves no screen to go back to",
  async (_state, storedToken) => {
    await startApp({ storedToken });

    await act(async () => router.navigate(LINK_PATH));
    if (storedToken) await pressButton("Use this link");

    expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  },
);

test("a link opened without a connection can be retried", async () => {
  fakeApi.disconnect();
  await startApp({ location: LINK_PATH });
  await screen.findByText("This link didn’t work");
  fakeApi.reconnect();

  await pressButton("Try again");

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
});

test("a link is not spent for a signed-in user who stays signed in", async () => {
  await startApp({ location: LINK_PATH, storedToken: SESSION_TOKEN });

  await pressButton("Stay signed in");

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /auth/magic/redeem")).toEqual([]);
});

test("a spent link leaves a signed-in user signed in", async () => {
  fakeApi.on("POST /auth/magic/redeem", apiError(401, "invalid_link"));
  await startApp({ location: LINK_PATH, storedToken: SESSION_TOKEN });

  await pressButton("Use this link");
  await pressButton("Back to Parakh");

  expect(await screen.findByText(MAIN_LABEL)).toBeOnTheScreen();
});

test("a failed brand creation keeps the input", async () => {
  fakeApi.on("GET /auth/session", { ...buildSession(), member: null, brand: null });
  fakeApi.on("POST /brands", apiError(500, "internal_error"));
  await startApp({ storedToken: SESSION_TOKEN });
  await fillField("Brand name", "Kesari Herbals");
  await pressButton("Medicines");

  await pressButton("Create brand");

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Brand name")).toHaveDisplayValue("Kesari Herbals");
});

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
