export { MainLayout as default } from "@/features/navigation/MainLayout";

// Keeps the tabs beneath a screen that a link opens directly.
export const unstable_settings = { anchor: "(tabs)" };
