import { Button } from "./Button";
import { StateMessage } from "./StateMessage";

type Props = {
  /** The search text that matched nothing; omitted when a filter is the cause. */
  query?: string;
  message?: string;
  onClear: () => void;
};

export function NoResultsState({ query, message, onClear }: Props) {
  const defaultMessage = query ? `Nothing matches “${query}”.` : "Nothing matches these filters.";
  return (
    <StateMessage
      icon={query ? "search-outline" : "funnel-outline"}
      tone="muted"
      title="No results"
      message={message ?? defaultMessage}
    >
      <Button
        variant="outlined"
        label={query ? "Clear search" : "Clear filters"}
        onPress={onClear}
      />
    </StateMessage>
  );
}
