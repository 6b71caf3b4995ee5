export { AlertListScreen as default } from "@/features/alerts/AlertListScreen";
