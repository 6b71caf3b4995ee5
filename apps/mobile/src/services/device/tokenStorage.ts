import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../types";

const TOKEN_KEY = "parakh.sessionToken";
const SIGNED_OUT_TOKENS_KEY = "parakh.signedOutTokens";
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token with no marker
// belongs to an earlier installation.
const INSTALL_MARKER_KEY = "parakh.installMarker";

export const tokenStorage: TokenStorage = {
  async load() {
    if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) return SecureStore.getItemAsync(TOKEN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  },
  async save(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  },
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  async loadSignedOutTokens() {
    return JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY)) ?? "[]");
  },
  async saveSignedOutTokens(tokens) {
    await SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
  },
};
