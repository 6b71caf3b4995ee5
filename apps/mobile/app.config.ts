import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.parakh.app";
const PAGE_COLOR = "#0C0E10";
const ACCENT_COLOR = "#14C4A6";

// Release builds refuse plain HTTP, so such an app would install and never reach its server.
const apiUrl = process.env.API_URL?.replace(/\/+$/, "");
if (!apiUrl?.startsWith("https://")) {
  throw new Error("API_URL must be the API's HTTPS address, such as https://parakh.example.com");
}

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const config: ExpoConfig = {
  name: "Parakh",
  slug: "parakh",
  scheme: "parakh",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: ACCENT_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the offline cache, which holds consumers' details.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Parakh uses the photo that you choose as an offer’s image.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_COLOR, defaultChannel: "alerts" },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl,
    hasGoogleMapsApiKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
