import type { ReactNode } from "react";
import { EmptyState, ErrorState } from "@/components";
import { useIsOffline } from "../connectivity";
import { type ErrorMessages, getErrorMessage, isNotFound } from "../errors";

export type QueryState<Data> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
};

export type QueryFallbackProps = {
  skeleton: ReactNode;
  errorTitle?: string;
  errorMessages?: ErrorMessages;
};

type QueryViewProps<Data> = QueryFallbackProps & {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
};

/** Renders a query's data, or its loading, offline, error or deleted state. */
export function QueryView<Data>({ query, children, ...fallbackProps }: QueryViewProps<Data>) {
  return query.data === undefined || isNotFound(query.error) ? (
    <QueryFallback query={query} {...fallbackProps} />
  ) : (
    children(query.data)
  );
}

export function QueryFallback({
  query,
  skeleton,
  errorTitle,
  errorMessages,
}: QueryFallbackProps & { query: QueryState<unknown> }) {
  const isOffline = useIsOffline();
  const message = getErrorMessage(query.error, errorMessages);

  if (isNotFound(query.error)) {
    return <EmptyState icon="help-circle-outline" title="Not found" message={message} />;
  }
  if (!query.error && !isOffline) return skeleton;
  return (
    <ErrorState
      title={isOffline ? "No offline copy" : errorTitle}
      message={isOffline ? "This will load as soon as you’re back online." : message}
      onRetry={() => query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
