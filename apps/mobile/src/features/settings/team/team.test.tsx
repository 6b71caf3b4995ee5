import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  apiError,
  buildPage,
  buildSession,
  fakeApi,
  getButton,
  getPathname,
  pressButton,
  renderScreen,
} from "@/testing";
import { InviteScreen } from "./InviteScreen";
import { TeamScreen } from "./TeamScreen";

const SELF = buildSession().member;
const ANALYST = buildSession({ id: "m2", email: "dev@example.com", role: "analyst" }).member;
const INVITATION = { id: "i1", email: "new@example.com", role: "admin", expiresAt: "2099-01-01" };

async function renderTeam(options?: Parameters<typeof renderScreen>[1]) {
  fakeApi.on("GET /members", buildPage(SELF, ANALYST));
  fakeApi.on("GET /invitations", buildPage(INVITATION));
  await renderScreen(<TeamScreen />, options);
  await screen.findByText(INVITATION.email);
}

test.each([
  [/dev@/, "Make admin", "Make admin", "PATCH /members/m2", "Role changed"],
  [/dev@/, "Remove from team", "Remove", "DELETE /members/m2", "Member removed"],
  [/new@/, "Send again", "Send", "POST /invitations", "Invitation sent"],
  [/new@/, "Revoke invitation", "Revoke", "DELETE /invitations/i1", "Invitation revoked"],
])("%s: %s runs once confirmed", async (row, action, confirmLabel, route, toast) => {
  fakeApi.on(route, null);
  await renderTeam();
  await pressButton(row);
  await pressButton(action);

  await pressButton(confirmLabel);

  await screen.findByText(toast);
  expect(fakeApi.getRequests(route)).toHaveLength(1);
});

test("the last admin is told why their role cannot change", async () => {
  fakeApi.on(`PATCH /members/${SELF.id}`, apiError(409, "last_admin"));
  await renderTeam();
  await pressButton(/meera@/);
  await pressButton("Make analyst");

  await pressButton("Make analyst");

  expect(await screen.findByText(/A brand needs at least one admin/)).toBeOnTheScreen();
});

test("an analyst sees the team without controls", async () => {
  await renderTeam({ role: "analyst" });

  expect(screen.queryByRole("button", { name: /Invite|@/ })).toBeNull();
});

test("member actions are disabled offline", async () => {
  await renderTeam({ isOffline: true });

  await pressButton(/dev@/);

  expect(getButton("Remove from team")).toBeDisabled();
});

test("an invitation carries the chosen role", async () => {
  fakeApi.on("POST /invitations", INVITATION);
  await renderScreen(<InviteScreen />);
  fireEvent.changeText(screen.getByLabelText("Their work email"), "new@example.com ");
  fireEvent.press(screen.getByRole("tab", { name: "Admin" }));

  await pressButton("Send invitation");

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(fakeApi.getRequests("POST /invitations")[0]?.body).toEqual({
    email: "new@example.com",
    role: "admin",
  });
});

test.each([
  [apiError(409, "already_member", { fieldErrors: { email: "taken" } }), /already on your team/],
  [apiError(429, "too_many_invitations"), /50 invitations a day/],
])("a refused invitation is explained and keeps the email (%#)", async (failure, message) => {
  fakeApi.on("POST /invitations", failure);
  await renderScreen(<InviteScreen />);
  fireEvent.changeText(screen.getByLabelText("Their work email"), ANALYST.email);

  await pressButton("Send invitation");

  await screen.findByText(message);
  expect(screen.getByDisplayValue(ANALYST.email)).toBeOnTheScreen();
});
