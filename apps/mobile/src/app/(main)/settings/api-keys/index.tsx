export { ApiKeysScreen as default } from "@/features/settings/apiKeys/ApiKeysScreen";
