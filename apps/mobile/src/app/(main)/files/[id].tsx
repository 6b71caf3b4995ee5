export { FileDetailScreen as default } from "@/features/files/FileDetailScreen";
