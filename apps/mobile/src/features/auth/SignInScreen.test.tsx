import { screen } from "@testing-library/react-native";
import { apiError, fakeApi, fillField, pressButton, SESSION_TOKEN } from "@/testing";
import { MAIN_LABEL, startApp } from "./testSupport";

async function submitPassword() {
  await fillField("Work email", " meera@example.com ");
  await fillField("Password", " spaced password ");
  await pressButton("Sign in");
}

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

test.each([
  ["too_many_logins", /10 in 15 minutes/],
  ["too_many_client_logins", /network: the limit is 100 in 15 minutes/],
])("a sign-in refused with %s names the limit", async (code, expectedMessage) => {
  fakeApi.on("POST /auth/login", apiError(429, code));
  await startApp();

  await submitPassword();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ["too_many_links", /5 links in 15 minutes/],
  ["too_many_client_links", /100 links in 15 minutes/],
])("a link refused with %s names the limit", async (code, expectedMessage) => {
  fakeApi.on("POST /auth/magic", apiError(429, code));
  await startApp();
  await fillField("Work email", "meera@example.com");

  await pressButton("Email me a sign-in link");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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
