import AsyncStorage from "@react-native-async-storage/async-storage";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(() => tokenStorage.save("token-1"));

test("loads the saved token", async () => {
  expect(await tokenStorage.load()).toBe("token-1");
});

test("keeps tokens out of AsyncStorage", async () => {
  await tokenStorage.saveSignedOutTokens(["token-1"]);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain("token-1");
});

test("discards a token that outlived an uninstall", async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test("loads nothing after clearing", async () => {
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test("keeps signed-out tokens when the session token is cleared", async () => {
  await tokenStorage.saveSignedOutTokens(["token-0", "token-1"]);

  await tokenStorage.clear();

  expect(await tokenStorage.loadSignedOutTokens()).toEqual(["token-0", "token-1"]);
});
