import type { ConsumerResponse } from "@/api/generated";
import { Sheet } from "@/components";
import { GreetingComposer } from "./GreetingComposer";

/** Open while it has a `consumer` who may be greeted. */
type Props = { consumer: ConsumerResponse | undefined; onClose: () => void };

export function GreetingSheet({ consumer, onClose }: Props) {
  return (
    <Sheet isVisible={consumer?.canGreet ?? false} onClose={onClose} title="Send a greeting">
      {consumer && <GreetingComposer consumer={consumer} />}
    </Sheet>
  );
}
