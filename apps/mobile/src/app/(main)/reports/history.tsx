export { ExportHistoryScreen as default } from "@/features/reports/ExportHistoryScreen";
