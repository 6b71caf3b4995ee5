export { SalesRecordsScreen as default } from "@/features/reports/SalesRecordsScreen";
