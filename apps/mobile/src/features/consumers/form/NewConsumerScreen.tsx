import { AdminOnly } from "@/features/session";
import { ConsumerForm } from "./ConsumerForm";

export function NewConsumerScreen() {
  return (
    <AdminOnly>
      <ConsumerForm title="New consumer" />
    </AdminOnly>
  );
}
