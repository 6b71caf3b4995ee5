import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { getConsumerOptions } from "@/api/generated/@tanstack/react-query.gen";

/** Queries the consumer that the route's `id` parameter names. */
export function useRouteConsumer() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useQuery(getConsumerOptions({ path: { consumer_id: id } }));
}
