import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage, fakeApi, pressButton, renderScreen } from "@/testing";
import { ApiKeysScreen } from "./ApiKeysScreen";
import { NewApiKeyScreen } from "./NewApiKeyScreen";

const API_KEY = { id: "k1", name: "Production", keySuffix: "x9Zq", lastUsedAt: null };

beforeEach(() => fakeApi.on("GET /api-keys", buildPage(API_KEY)));

test("a new key can be copied", async () => {
  fakeApi.on("POST /api-keys", { id: "k2", key: "parakh_secret" });
  const { services } = await renderScreen(<NewApiKeyScreen />);
  fireEvent.changeText(screen.getByLabelText("Key name"), "Staging");
  await pressButton("Create key");

  await pressButton("Copy key");

  await screen.findByText("Key copied");
  expect(services.system.copyText).toHaveBeenCalledWith("parakh_secret");
});

test("a revoked key leaves the list", async () => {
  fakeApi.on("DELETE /api-keys/k1", () => fakeApi.on("GET /api-keys", buildPage()));
  await renderScreen(<ApiKeysScreen />);
  await pressButton("Revoke Production");

  await pressButton("Revoke");

  await screen.findByText("Key revoked");
  expect(screen.getByText("No API keys yet")).toBeOnTheScreen();
});

test("an analyst sees the keys' use without controls", async () => {
  await renderScreen(<ApiKeysScreen />, { role: "analyst" });

  await screen.findByText(/Key ••••x9Zq\s+Never used/);

  expect(screen.queryByRole("button", { name: /Create|Revoke/ })).toBeNull();
});
