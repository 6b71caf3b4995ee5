import { FormLoader } from "@/api";
import { SkeletonList } from "@/components";
import { AdminOnly } from "@/features/session";
import { useRouteConsumer } from "../useRouteConsumer";
import { ConsumerForm } from "./ConsumerForm";

const TITLE = "Edit consumer";

export function EditConsumerScreen() {
  const query = useRouteConsumer();

  return (
    <AdminOnly>
      <FormLoader
        title={TITLE}
        query={query}
        skeleton={<SkeletonList rowCount={7} leadingSize={0} />}
        errorTitle="Couldn’t load this consumer"
      >
        {(consumer) => <ConsumerForm title={TITLE} consumer={consumer} />}
      </FormLoader>
    </AdminOnly>
  );
}
