import { router } from "expo-router";
import { EmptyState, NoResultsState } from "@/components";
import { useIsAdmin } from "@/features/session";
import { type FeedFilter, formatFilter, isFilterApplied } from "./feedFilter";

type Props = {
  search: string;
  filter: FeedFilter;
  onClearSearch: () => void;
  onClearFilter: () => void;
};

export function FeedEmptyState({ search, filter, onClearSearch, onClearFilter }: Props) {
  const isAdmin = useIsAdmin();

  if (search) {
    const scope = isFilterApplied(filter) ? ` in ${formatFilter(filter)}` : "";
    const message = `No alert matches “${search}”${scope}.`;
    return <NoResultsState query={search} message={message} onClear={onClearSearch} />;
  }
  if (isFilterApplied({ ...filter, isUnreadOnly: false })) {
    const message = `No alert matches ${formatFilter(filter)}.`;
    return <NoResultsState message={message} onClear={onClearFilter} />;
  }
  if (filter.isUnreadOnly) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="You’re all caught up"
        message="You’ve read every alert."
        secondaryAction={{ label: "Show all alerts", onPress: onClearFilter }}
      />
    );
  }
  const connectAction = {
    label: "Connect your consumer app",
    onPress: () => router.navigate("/settings/api-keys"),
  };
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title="No counterfeit reports"
      message="When a consumer reports a fake, it appears here at once."
      action={isAdmin ? connectAction : undefined}
    />
  );
}
