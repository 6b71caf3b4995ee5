export { EditConsumerScreen as default } from "@/features/consumers/form/EditConsumerScreen";
