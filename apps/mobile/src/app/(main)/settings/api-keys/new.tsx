export { NewApiKeyScreen as default } from "@/features/settings/apiKeys/NewApiKeyScreen";
