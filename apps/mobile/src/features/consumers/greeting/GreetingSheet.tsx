import type { ConsumerResponse } from "@/api/generated";
import { Sheet } from "@/components";
import { useSession } from "@/features/session";
import { GreetingComposer } from "./GreetingComposer";

/** Open while it has a `consumer` who may be greeted. */
type Props = { consumer: ConsumerResponse | undefined; onClose: () => void };

export function GreetingSheet({ consumer, onClose }: Props) {
  const { brand } = useSession();
  return (
    <Sheet isVisible={consumer?.canGreet ?? false} onClose={onClose} title="Send a greeting">
      {consumer && <GreetingComposer consumer={consumer} brandName={brand.name} />}
    </Sheet>
  );
}
