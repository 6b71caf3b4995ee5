import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Switch } from "react-native";
import { useSessionTokenStore } from "@/api/sessionToken";
import { apiError, buildSession, fakeApi, getPathname, pressButton, renderScreen } from "@/testing";
import { AboutScreen } from "./AboutScreen";
import { BrandProfileScreen } from "./BrandProfileScreen";
import { SettingsScreen } from "./SettingsScreen";

const getSwitch = () => screen.UNSAFE_getByType(Switch);

test("an analyst turns notifications off", async () => {
  await renderScreen(<SettingsScreen />, { role: "analyst" });
  const session = buildSession({ role: "analyst", notificationsEnabled: false });
  fakeApi.on("PATCH /members/me", session.member);
  fakeApi.on("GET /auth/session", session);

  fireEvent(getSwitch(), "valueChange", false);

  await waitFor(() => expect(getSwitch().props.value).toBe(false));
  expect(fakeApi.getRequests("PATCH /members/me")[0]?.body).toEqual({
    notificationsEnabled: false,
  });
});

test("the notification switch reverts when saving fails", async () => {
  fakeApi.on("PATCH /members/me", apiError(500, "internal_error"));
  await renderScreen(<SettingsScreen />);

  fireEvent(getSwitch(), "valueChange", false);

  await screen.findByText(/Something went wrong on our side/);
  await waitFor(() => expect(getSwitch().props.value).toBe(true));
});

test("the notification switch is disabled offline", async () => {
  await renderScreen(<SettingsScreen />, { isOffline: true });

  expect(getSwitch().props.disabled).toBe(true);
});

test("an analyst cannot open the brand profile", async () => {
  await renderScreen(<SettingsScreen />, { role: "analyst" });

  expect(screen.queryByRole("button", { name: /Kesari Herbals/ })).toBeNull();
});

test("a confirmed sign-out ends the session", async () => {
  await renderScreen(<SettingsScreen />);

  await pressButton("Sign out");
  await pressButton("Sign out");

  await waitFor(() => expect(useSessionTokenStore.getState().token).toBeNull());
});

test("the brand profile is saved", async () => {
  fakeApi.on("PUT /brands/current", buildSession().brand);
  await renderScreen(<BrandProfileScreen />);
  fireEvent.changeText(screen.getByLabelText("Brand name"), "Kesari");

  await pressButton("Save");

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(fakeApi.getRequests("PUT /brands/current")[0]?.body).toEqual({
    name: "Kesari",
    category: "Personal care",
  });
});

test.each([/GeoNames.*CC BY 4.0/, /Apache Superset.*Apache 2.0/])(
  "About credits %s",
  async (credit) => {
    await renderScreen(<AboutScreen />);

    expect(screen.getByText(credit)).toBeOnTheScreen();
  },
);
