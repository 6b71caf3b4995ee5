export { AlertDetailScreen as default } from "@/features/alerts/AlertDetailScreen";
