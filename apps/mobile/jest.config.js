const defineProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Metro bundles this source. Jest would load the CommonJS build, whose worklets go undetected.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|gifted-charts-core))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [defineProject("ios"), defineProject("android")],
  // The first render of a suite includes transforming React Native when the cache is cold.
  testTimeout: 60_000,
};
