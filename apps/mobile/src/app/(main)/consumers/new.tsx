export { NewConsumerScreen as default } from "@/features/consumers/form/NewConsumerScreen";
