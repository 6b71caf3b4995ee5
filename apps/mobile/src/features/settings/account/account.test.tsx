import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Role } from "@/api/generated";
import { apiError, buildPage, buildSession, fakeApi, getButton, renderScreen } from "@/testing";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { PasswordScreen } from "./PasswordScreen";

function refusePassword(code: string) {
  const fieldErrors = { currentPassword: code };
  fakeApi.on("PUT /auth/password", apiError(422, code, { fieldErrors }));
}

function submitNewPassword() {
  fireEvent.changeText(screen.getByLabelText("New password"), "correct horse");
  fireEvent.press(getButton("Save password"));
}

async function renderDeletion(...otherRoles: Role[]) {
  const others = otherRoles.map((role) => buildSession({ id: role, role }).member);
  fakeApi.on("GET /members", buildPage(buildSession().member, ...others));
  fakeApi.on("POST /auth/delete-account", null);
  await renderScreen(<DeleteAccountScreen />);
  await screen.findByText("Your account is erased");
}

async function confirmDeletion() {
  fireEvent.press(getButton("Delete"));
  await waitFor(() => expect(fakeApi.getRequests("POST /auth/delete-account")).toHaveLength(1));
  return fakeApi.getRequests("POST /auth/delete-account")[0]?.body;
}

test("the password is changed with the current one", async () => {
  fakeApi.on("PUT /auth/password", null);
  await renderScreen(<PasswordScreen />);
  fireEvent.changeText(screen.getByLabelText("Current password"), "old password");

  submitNewPassword();

  await screen.findByText("Password saved");
  expect(fakeApi.getRequests("PUT /auth/password")[0]?.body).toEqual({
    currentPassword: "old password",
    newPassword: "correct horse",
  });
});

test("a wrong current password is explained", async () => {
  refusePassword("current_password_incorrect");
  await renderScreen(<PasswordScreen />);

  submitNewPassword();

  expect(await screen.findByText("That isn’t your current password.")).toBeOnTheScreen();
});

test("the current password is asked for once the recovery window has ended", async () => {
  refusePassword("current_password_required");
  const session = { ...buildSession(), isCurrentPasswordRequired: false };
  await renderScreen(<PasswordScreen />, { session });
  fakeApi.on("GET /auth/session", buildSession());

  submitNewPassword();

  expect(await screen.findByText("Enter your current password.")).toBeOnTheScreen();
});

test("a sole member must type the brand's name", async () => {
  await renderDeletion();
  fireEvent.press(getButton("Delete my account"));
  expect(getButton("Delete")).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText("Type Kesari Herbals to confirm"), "Kesari Herbals");

  expect(await confirmDeletion()).toEqual({ brandName: "Kesari Herbals" });
});

test("a member of a team never confirms the brand's deletion", async () => {
  await renderDeletion("admin");

  fireEvent.press(getButton("Delete my account"));

  expect(await confirmDeletion()).toEqual({ brandName: null });
});

test("the last admin of a team cannot delete their account", async () => {
  await renderDeletion("analyst");

  expect(screen.getByText("You’re the only admin")).toBeOnTheScreen();
  expect(getButton("Delete my account")).toBeDisabled();
});
