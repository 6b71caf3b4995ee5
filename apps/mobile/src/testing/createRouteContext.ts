import type { ExpoRoot } from "expo-router";
import type { ComponentProps, ComponentType } from "react";

/**
 * Builds what `require.context` gives the router, from components by route name. Importing
 * expo-router's own testing library would replace Reanimated with an incomplete mock.
 */
export function createRouteContext(
  routes: Record<string, ComponentType>,
): ComponentProps<typeof ExpoRoot>["context"] {
  const modules = new Map(
    Object.entries(routes).map(([name, component]) => [`./${name}.tsx`, { default: component }]),
  );
  return Object.assign((id: string) => modules.get(id), {
    id: "routes",
    keys: () => [...modules.keys()],
    resolve: (id: string) => id,
  });
}
