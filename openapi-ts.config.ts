import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./openapi.json",
  // Cleaning would remove the directory from under a running bundler.
  output: { path: "apps/mobile/src/api/generated", clean: false },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/sdk",
    {
      name: "@tanstack/react-query",
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
