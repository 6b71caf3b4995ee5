export { ConsumerScreen as default } from "@/features/consumers/detail/ConsumerScreen";
