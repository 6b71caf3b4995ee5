import { screen } from "@testing-library/react-native";
import { apiError, buildSession, fakeApi, fillField, pressButton, SESSION_TOKEN } from "@/testing";
import { startApp } from "./testSupport";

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
