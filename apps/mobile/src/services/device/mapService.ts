import Constants from "expo-constants";
import { Platform } from "react-native";
import type { MapService } from "../types";
import { GoogleMap } from "./GoogleMap";

export function createMapService(): MapService {
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey?.[Platform.OS] === true;
  return hasApiKey ? { StreetMap: GoogleMap } : {};
}
