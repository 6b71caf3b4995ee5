import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen, ScreenHeader } from "@/components";
import { QueryBanner } from "./QueryBanner";
import { QueryFallback, type QueryFallbackProps, type QueryState } from "./QueryView";

type FormLoaderProps<Data> = QueryFallbackProps & {
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
};

/** Loads the record that a form starts from. A later failure leaves the form and its input. */
export function FormLoader<Data>({ title, children, ...fallbackProps }: FormLoaderProps<Data>) {
  const { data } = fallbackProps.query;
  if (data !== undefined) return children(data);
  return (
    <Screen
      layout="scroll"
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner />}
    >
      <QueryFallback {...fallbackProps} />
    </Screen>
  );
}
