import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { apiError, buildSession, fakeApi, fillField, pressButton, SESSION_TOKEN } from "@/testing";
import { MAIN_LABEL, startApp } from "./testSupport";

const LINK_PATH = "/auth/magic?token=link-token";
const linkSession = { ...buildSession(), isCurrentPasswordRequired: false };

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

  await pressButton("Retry");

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
