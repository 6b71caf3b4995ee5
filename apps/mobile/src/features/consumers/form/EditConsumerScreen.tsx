import { router } from "expo-router";
import { QueryBanner, QueryView } from "@/api";
import { Screen, ScreenHeader, SkeletonList } from "@/components";
import { AdminOnly } from "@/features/session";
import { useRouteConsumer } from "../useRouteConsumer";
import { ConsumerForm } from "./ConsumerForm";

const TITLE = "Edit consumer";

export function EditConsumerScreen() {
  const query = useRouteConsumer();

  return (
    <AdminOnly>
      {query.data ? (
        <ConsumerForm title={TITLE} consumer={query.data} />
      ) : (
        <Screen
          layout="scroll"
          header={<ScreenHeader title={TITLE} onBack={router.back} />}
          banner={<QueryBanner />}
        >
          <QueryView
            query={query}
            skeleton={<SkeletonList rowCount={7} leadingSize={0} />}
            errorTitle="Couldn’t load this consumer"
          >
            {() => null}
          </QueryView>
        </Screen>
      )}
    </AdminOnly>
  );
}
