import { screen } from "@testing-library/react-native";
import { Text } from "@/components";
import { getPathname, renderScreen } from "@/testing";
import { AdminOnly } from "./AdminOnly";

const guardedForm = (
  <AdminOnly>
    <Text>Form</Text>
  </AdminOnly>
);

test("shows the form to an admin", async () => {
  await renderScreen(guardedForm);

  expect(screen.getByText("Form")).toBeOnTheScreen();
});

test("sends an analyst to the Dashboard", async () => {
  await renderScreen(guardedForm, { role: "analyst" });

  expect([getPathname(), screen.queryByText("Form")]).toEqual(["/", null]);
});
