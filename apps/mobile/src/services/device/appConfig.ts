import Constants from "expo-constants";
import type { AppConfig } from "../types";

export function readAppConfig(): AppConfig {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== "string") {
    throw new Error("API_URL was not set when this build of the app was configured");
  }
  return { apiUrl: apiUrl.replace(/\/+$/, "") };
}
