import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Parakh (dev)",
  slug: "parakh-dev",
  version: "1.0.0",
  scheme: "parakh",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: "#0C0E10",
  icon: "../apps/mobile/assets/icon.png",
  web: { output: "single" },
  extra: {
    // Without API_URL the app calls API_PORT on the machine that serves the bundle.
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT ?? "8000",
    pushGatewayPort: process.env.PUSH_GATEWAY_PORT ?? "8088",
  },
};

export default config;
