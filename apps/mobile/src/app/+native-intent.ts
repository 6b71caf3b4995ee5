export { handleIncomingLink as redirectSystemPath } from "@/features/navigation/incomingLinks";
