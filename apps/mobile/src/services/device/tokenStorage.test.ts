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

test("keeps the token out of AsyncStorage", async () => {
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
