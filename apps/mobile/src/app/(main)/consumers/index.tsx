export { ConsumersScreen as default } from "@/features/consumers/list/ConsumersScreen";
